import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    field: { gap: theme.spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing.xs },
    cell: { width: '25%', maxWidth: 120, padding: theme.spacing.xs },
    tile: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.sm,
        overflow: 'hidden',
        backgroundColor: theme.colors.divider,
    },
    addTile: {
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: theme.colors.link,
        backgroundColor: 'transparent',
    },
    image: { position: 'absolute', inset: 0 },
    duration: { position: 'absolute', left: theme.spacing.xs, bottom: theme.spacing.xs },
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        alignItems: 'flex-end',
        width: theme.sizes.touchTarget,
        height: theme.sizes.touchTarget,
        padding: theme.spacing.sm,
    },
    removeIcon: {
        padding: theme.spacing.xs,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.imageOverlay,
    },
    progress: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg },
    progressBar: { flex: 1 },
}));
