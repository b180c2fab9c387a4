import { createUseStyles } from '../../theme';

export const CHART_HEIGHT = 168;

export const useStyles = createUseStyles(({ spacing }) => ({
    flexible: { flex: 1 },
    challenge: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.md,
        paddingRight: spacing.lg,
        paddingVertical: 10,
    },
    challengeRow: { flexDirection: 'row', gap: spacing.md },
    challengeBar: { marginTop: spacing.xs },
    lockedChallengeBody: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.xs,
    },
    lockedChallengeText: { flexGrow: 1, flexBasis: 160 },
    trophyGrid: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
    trophyRow: { flexDirection: 'row' },
    chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
    emptyChart: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
