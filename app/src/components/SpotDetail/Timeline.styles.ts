import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    entries: { padding: theme.spacing.lg, paddingBottom: 0 },
    entry: { flexDirection: 'row', gap: theme.spacing.md },
    rail: { top: 6, alignItems: 'center' },
    dot: {
        width: 12,
        height: 12,
        borderWidth: 3,
        borderRadius: theme.radii.full,
        borderColor: theme.colors.secondary,
    },
    newestDot: { backgroundColor: theme.colors.secondary },
    line: { flex: 1, width: 2, backgroundColor: theme.colors.divider },
    content: { flex: 1, gap: 6, paddingBottom: theme.spacing.lg },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    date: { flex: 1 },
    thumbnails: { flexDirection: 'row', margin: -2 },
    thumbnail: { width: '25%', maxWidth: 96, padding: 2 },
    overflow: {
        position: 'absolute',
        inset: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.sm,
        backgroundColor: theme.colors.imageOverlay,
    },
}));
