import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    name: { flexShrink: 1 },
}));
