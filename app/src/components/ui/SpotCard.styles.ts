import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    cover: { height: 148, backgroundColor: theme.colors.surfaceVariant, pointerEvents: 'none' },
    mediaBadge: { position: 'absolute', top: theme.spacing.md, left: theme.spacing.md },
    body: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
    heading: { flexDirection: 'column-reverse' },
    besideFavourite: { paddingRight: 32 },
    favouriteButton: { position: 'absolute', top: 150, right: 3 },
    statistics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.spacing.sm,
        marginTop: theme.spacing.xs,
    },
    spreadStatistics: { justifyContent: 'space-between' },
    compactCard: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.sm },
    thumbnail: {
        width: 80,
        height: 80,
        borderRadius: theme.radii.sm,
        backgroundColor: theme.colors.surfaceVariant,
    },
    compactBody: { flex: 1, marginLeft: theme.spacing.md },
}));
