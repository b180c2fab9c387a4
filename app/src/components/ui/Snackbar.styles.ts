import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    snackbar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        minHeight: 52,
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.md,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.inverseSurface,
        ...theme.shadows.md,
    },
    nonInteractive: { pointerEvents: 'none' },
    message: { flex: 1 },
    action: { maxWidth: '40%' },
}));
