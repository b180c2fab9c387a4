import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    overlay: {
        flex: 1,
        justifyContent: 'space-between',
        paddingVertical: theme.spacing.md,
        pointerEvents: 'box-none',
    },
    attributionRow: {
        flexDirection: 'row',
        paddingHorizontal: theme.spacing.lg,
        pointerEvents: 'box-none',
    },
    summary: { marginBottom: theme.spacing.xs },
}));
