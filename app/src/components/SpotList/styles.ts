import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    searchBar: { marginHorizontal: theme.spacing.lg, marginBottom: 6 },
    chipScroller: { flexGrow: 0, flexShrink: 0 },
    chipRow: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: 6 },
    facet: { gap: theme.spacing.md },
    chipGrid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: theme.spacing.sm,
        rowGap: theme.spacing.md,
    },
    resultsRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: 13,
    },
    positionBanner: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.md },
    noResults: { paddingHorizontal: theme.spacing.lg },
    row: {
        marginHorizontal: theme.spacing.lg,
        marginBottom: theme.spacing.md,
        borderRadius: theme.radii.md,
        ...theme.shadows.sm,
    },
    // The negative margin extends the button behind the card's rounded corners.
    deleteButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.xs,
        minWidth: 116,
        marginLeft: -theme.radii.md,
        paddingLeft: theme.radii.md + theme.spacing.md,
        paddingRight: theme.spacing.md,
        backgroundColor: theme.colors.error,
    },
    pressedDeleteButton: { opacity: 0.85 },
}));
