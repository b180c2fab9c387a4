import { createUseStyles } from '../../theme';

const CELL_PADDING = 2;

export const useStyles = createUseStyles((theme) => ({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.spacing.md,
    },
    grid: { flexShrink: 1, marginHorizontal: -CELL_PADDING },
    cell: { padding: CELL_PADDING },
    photo: { aspectRatio: 1 },
    disabledPhoto: { opacity: 0.4 },
    indicator: {
        position: 'absolute',
        top: theme.spacing.sm,
        right: theme.spacing.sm,
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.full,
        borderWidth: 2,
        borderColor: theme.colors.onImage,
        backgroundColor: theme.colors.scrim,
    },
    selectedIndicator: {
        borderColor: theme.colors.onHighlight,
        backgroundColor: theme.colors.highlight,
    },
}));
