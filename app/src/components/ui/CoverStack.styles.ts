import { createUseStyles } from '../../theme';

const HEIGHT = 204;
const SMALL_SCALE = 0.6;

export const useStyles = createUseStyles((theme) => ({
    stack: { alignSelf: 'center', alignItems: 'center', width: 288, height: HEIGHT },
    smallStack: {
        marginVertical: (HEIGHT * (SMALL_SCALE - 1)) / 2,
        transform: [{ scale: SMALL_SCALE }],
    },
    frame: {
        position: 'absolute',
        padding: 6,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.surface,
    },
    sideFrame: { top: 32, width: 120, height: 136, ...theme.shadows.sm },
    leftFrame: { left: 4, transform: [{ rotate: '-10deg' }] },
    rightFrame: { right: 4, transform: [{ rotate: '10deg' }] },
    centerFrame: { top: 0, width: 164, height: 164, ...theme.shadows.md },
    cover: { flex: 1, borderRadius: theme.radii.sm },
    fadedCover: { opacity: 0.5 },
    emblem: {
        position: 'absolute',
        top: 136,
        alignItems: 'center',
        justifyContent: 'center',
        width: 64,
        height: 64,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.surface,
        ...theme.shadows.md,
    },
    iconEmblem: {
        borderWidth: 3,
        borderColor: theme.colors.surface,
        backgroundColor: theme.colors.primary,
    },
}));
