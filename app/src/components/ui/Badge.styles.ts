import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        minHeight: 24,
        paddingHorizontal: 9,
        borderRadius: theme.radii.full,
    },
    label: { flexShrink: 1 },
    tonal: { backgroundColor: theme.colors.secondaryContainer },
    highlight: { backgroundColor: theme.colors.highlight },
    overlay: { backgroundColor: theme.colors.imageOverlay },
    surface: { backgroundColor: theme.colors.surface },
    warning: { backgroundColor: theme.colors.warningContainer },
}));
