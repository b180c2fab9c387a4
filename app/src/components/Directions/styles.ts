import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    locationRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingRight: theme.spacing.md,
    },
    locationTexts: { flex: 1, gap: 2, paddingVertical: theme.spacing.sm },
    actions: { flexDirection: 'row' },
    action: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        minHeight: theme.sizes.touchTarget,
        paddingHorizontal: theme.spacing.xs,
        paddingVertical: 10,
    },
    sunCard: { gap: theme.spacing.md },
    spreadRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.spacing.md,
    },
    legend: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    legendSwatch: {
        width: 14,
        height: 6,
        borderRadius: theme.radii.full,
        backgroundColor: theme.medalColors.gold.gradient[1],
    },
}));
