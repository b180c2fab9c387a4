import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { gap: theme.spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    texts: { flex: 1 },
    privacy: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
