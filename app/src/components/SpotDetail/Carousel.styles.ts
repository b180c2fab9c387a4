import { createUseStyles } from '../../theme';

export const CAROUSEL_HEIGHT = 288;

export const useStyles = createUseStyles((theme) => ({
    carousel: { height: CAROUSEL_HEIGHT, backgroundColor: theme.colors.divider },
    page: { height: CAROUSEL_HEIGHT, justifyContent: 'center' },
    pressed: { opacity: 0.85 },
    poster: { position: 'absolute', inset: 0 },
    playIcon: {
        alignSelf: 'center',
        padding: theme.spacing.md,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.imageOverlay,
    },
    statusBarScrim: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 110,
        pointerEvents: 'none',
    },
    position: {
        position: 'absolute',
        left: theme.spacing.lg,
        right: theme.spacing.lg,
        bottom: theme.spacing.md,
        minHeight: 24,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    counter: { position: 'absolute', right: 0, bottom: 0 },
}));
