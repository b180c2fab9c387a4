import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
    fill: { flex: 1 },
    overlay: { position: 'absolute', inset: 0, backgroundColor: colors.inverseSurface },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.xxl,
        padding: spacing.xxl,
        overflow: 'hidden',
    },
    hero: { alignItems: 'center', marginBottom: spacing.lg, pointerEvents: 'none' },
    centeredLayer: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    particle: { position: 'absolute' },
    emblemRing: { borderRadius: radii.full, backgroundColor: colors.inverseTrack },
    emblem: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.highlight,
    },
    worldTierEmblem: { backgroundColor: colors.inversePrimary },
    heading: { gap: spacing.xs },
    panel: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.md,
        backgroundColor: colors.inverseSurfaceVariant,
    },
    collectionHeader: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    listItemText: { flex: 1 },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
}));
