import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    instrument: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.lg,
        paddingVertical: theme.spacing.sm,
    },
    dial: {
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.inverseSurface,
        ...theme.shadows.lg,
    },
    dialLayer: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    distance: { fontSize: 48, lineHeight: 54, letterSpacing: -1 },
}));
