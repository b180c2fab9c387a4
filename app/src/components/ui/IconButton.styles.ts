import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.md },
    regular: { width: theme.sizes.control, height: theme.sizes.control },
    small: { width: 40, height: 40 },
    surface: { backgroundColor: theme.colors.surface },
    inverse: { backgroundColor: theme.colors.inverseSurface },
    tonal: { backgroundColor: theme.colors.secondaryContainer },
    accent: { backgroundColor: theme.colors.accent },
    muted: { backgroundColor: theme.colors.surfaceVariant },
    plain: { backgroundColor: 'transparent' },
    floating: theme.shadows.md,
    disabledIcon: { opacity: 0.4 },
}));
