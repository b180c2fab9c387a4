import { SHARE_CARD_SIZE } from '../../domain/share/shareCard';
import { createUseStyles } from '../../theme';

/** Every phone lays a card out at the same size, so that it wraps and exports alike. */
const EXPORT_SCALE = 3;
export const CARD_WIDTH = SHARE_CARD_SIZE.width / EXPORT_SCALE;
export const CARD_HEIGHT = SHARE_CARD_SIZE.height / EXPORT_SCALE;

const MOSAIC_GAP = 3;

export const useCardStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
    card: { width: CARD_WIDTH, height: CARD_HEIGHT, overflow: 'hidden' },
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    brand: { marginLeft: 'auto' },
    caption: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, gap: 2 },

    spotCard: { flex: 1, backgroundColor: colors.surface },
    mapInset: {
        position: 'absolute',
        right: spacing.md,
        bottom: spacing.md,
        padding: spacing.xs,
        gap: spacing.xs,
        alignItems: 'center',
        borderRadius: radii.md,
        backgroundColor: colors.surface,
        ...shadows.md,
    },
    map: { borderRadius: radii.sm, overflow: 'hidden' },

    worldCaption: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        paddingTop: 2 * spacing.xxl,
    },

    yearCard: { flex: 1, backgroundColor: colors.inverseSurfaceVariant },
    mosaic: { flex: 1, flexDirection: 'row', gap: MOSAIC_GAP },
    mosaicMain: { flex: 2 },
    mosaicColumn: { flex: 1, gap: MOSAIC_GAP },
    yearCaption: { gap: spacing.md },
    year: { fontSize: 48, lineHeight: 52, letterSpacing: -1.5 },
    statistics: {
        flexDirection: 'row',
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.inverseTrack,
    },
    statistic: { flexGrow: 1 },
    activities: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.md,
        rowGap: spacing.xs,
    },
}));
