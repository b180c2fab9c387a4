import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    content: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    // The negative margin keeps the content in position when the edge appears.
    scrollEdge: { zIndex: 1, height: 1, marginBottom: -1, backgroundColor: theme.colors.divider },
    padded: { paddingHorizontal: theme.spacing.lg, gap: theme.spacing.md },
    footer: {
        paddingHorizontal: theme.spacing.lg,
        paddingTop: theme.spacing.md,
        gap: theme.spacing.sm,
        backgroundColor: theme.colors.background,
    },
    surfaceFooter: {
        backgroundColor: theme.colors.surface,
        borderTopWidth: 1,
        borderTopColor: theme.colors.divider,
    },
}));
