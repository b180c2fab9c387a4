import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    pin: { position: 'absolute', top: '54%', left: '62%' },
    spotCard: {
        position: 'absolute',
        bottom: theme.radii.lg + theme.spacing.lg,
        transformOrigin: 'bottom',
        width: '88%',
        maxWidth: 326,
        ...theme.shadows.lg,
    },
    photoFrame: {
        position: 'absolute',
        width: 150,
        gap: theme.spacing.xs,
        padding: 6,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.surface,
        ...theme.shadows.lg,
    },
    photoCaption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    photo: { height: 138, borderRadius: theme.radii.sm },
    scanResult: {
        position: 'absolute',
        top: 454,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        height: 36,
        paddingHorizontal: 14,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.inverseSurface,
        ...theme.shadows.md,
    },
}));
