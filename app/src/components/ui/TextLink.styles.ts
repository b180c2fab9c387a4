import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    link: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    label: { flexShrink: 1 },
    underlined: { textDecorationLine: 'underline' },
}));
