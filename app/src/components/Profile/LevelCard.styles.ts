import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
    level: { padding: spacing.lg, gap: spacing.md },
    frond: { position: 'absolute', right: 0, bottom: 0, opacity: 0.14 },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatar: {
        width: 52,
        height: 52,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.highlight,
    },
    shrinkingText: { flexShrink: 1 },
    streak: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        gap: 6,
        backgroundColor: colors.inverseSurfaceVariant,
    },
    streakRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
    },
    streakTitle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    weeks: { flexDirection: 'row', gap: spacing.xs },
    week: {
        width: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
    visitedWeek: { backgroundColor: colors.inversePrimary },
    missedWeek: { backgroundColor: colors.inverseTrack },
    currentWeek: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.onInverseSurface },
}));
