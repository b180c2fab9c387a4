import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        padding: theme.spacing.md,
        borderRadius: theme.radii.md,
    },
    // A long action wraps below the text instead of narrowing it.
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.spacing.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
    warning: { backgroundColor: theme.colors.warningContainer },
    error: { backgroundColor: theme.colors.errorContainer },
    info: { backgroundColor: theme.colors.secondaryContainer },
}));
