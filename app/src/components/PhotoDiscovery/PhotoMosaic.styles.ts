import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    mosaic: { flexDirection: 'row', height: 128, gap: theme.spacing.xs },
    grid: { flex: 1, gap: theme.spacing.xs },
    row: { flex: 1, flexDirection: 'row', gap: theme.spacing.xs },
    tile: { flex: 1 },
    overflow: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.sm,
        backgroundColor: theme.colors.scrim,
    },
}));
