import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.sm,
        minHeight: theme.sizes.control,
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.md,
    },
    small: { minHeight: 40, paddingHorizontal: 14 },
    label: { flexShrink: 1 },
    filled: { backgroundColor: theme.colors.primary },
    tonal: { backgroundColor: theme.colors.secondaryContainer },
    outlined: { borderWidth: 1.5, borderColor: theme.colors.primary },
    text: { paddingHorizontal: theme.spacing.md },
    highlight: { backgroundColor: theme.colors.highlight },
    destructive: { backgroundColor: theme.colors.error },
    accent: { backgroundColor: theme.colors.accent, ...theme.shadows.md },
    inverse: { backgroundColor: theme.colors.inverseTrack },
    inverseText: { paddingHorizontal: theme.spacing.md },
    disabled: { backgroundColor: theme.colors.divider, borderColor: theme.colors.divider },
}));
