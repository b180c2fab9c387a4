import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    tile: {
        flexGrow: 1,
        flexBasis: '30%',
        borderRadius: theme.radii.md,
        overflow: 'hidden',
        backgroundColor: theme.colors.surfaceVariant,
    },
    selectedTile: { backgroundColor: theme.colors.secondaryContainer },
    cover: { height: 70 },
    compactCover: { height: 40 },
    tileLabel: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        padding: theme.spacing.sm,
        paddingRight: 2,
    },
    tileName: { flexShrink: 1 },
    selection: {
        position: 'absolute',
        inset: 0,
        alignItems: 'flex-end',
        padding: theme.spacing.xs,
        borderWidth: 2,
        borderRadius: theme.radii.md,
        borderColor: theme.colors.link,
    },
    check: {
        padding: theme.spacing.xs,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.surface,
    },
    // Three rows of chips, so that the tiles stay in position when the family changes.
    activities: { gap: theme.spacing.sm, minHeight: 150 },
}));
