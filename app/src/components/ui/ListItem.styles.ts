import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    value: { flexShrink: 1 },
    actionLabel: { flexShrink: 1, marginRight: theme.spacing.xs },
}));
