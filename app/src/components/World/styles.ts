import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    screen: { flex: 1, justifyContent: 'space-between' },
    // The canvas would claim every touch for its own event system.
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    header: {
        alignItems: 'flex-start',
        gap: 2,
        paddingTop: theme.spacing.sm,
        // On a phone the badge's `hitSlop` ends at the bounds of its parent.
        paddingBottom: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
        pointerEvents: 'box-none',
    },
    titleRow: {
        flexDirection: 'row',
        alignSelf: 'stretch',
        alignItems: 'center',
        gap: theme.spacing.sm,
        minHeight: theme.sizes.control,
        pointerEvents: 'box-none',
    },
    title: { flex: 1 },
    footer: { flexGrow: 0 },
    footerContent: {
        gap: theme.spacing.sm,
        paddingTop: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
    },
    prompt: { gap: theme.spacing.xs, ...theme.shadows.md },
    promptActions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: theme.spacing.sm,
        marginTop: theme.spacing.sm,
    },
    promptAction: { flexGrow: 1 },
    spotList: { flexGrow: 0, marginHorizontal: -theme.spacing.md },
}));
