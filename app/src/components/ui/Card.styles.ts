import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { borderRadius: theme.radii.md, overflow: 'hidden' },
    padded: { padding: theme.spacing.lg },
    surface: { backgroundColor: theme.colors.surface, ...theme.shadows.sm },
    muted: { backgroundColor: theme.colors.surfaceVariant },
    inverse: { backgroundColor: theme.colors.inverseSurface },
}));
