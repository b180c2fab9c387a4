import { createUseStyles } from '../../theme';

export const MAP_HEIGHT = 240;

export const useStyles = createUseStyles((theme) => ({
    map: {
        height: MAP_HEIGHT,
        overflow: 'hidden',
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.surfaceVariant,
    },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.spacing.md,
    },
    buttons: { flexDirection: 'row', gap: theme.spacing.sm },
    button: { flex: 1 },
}));
