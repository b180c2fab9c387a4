import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: theme.sizes.touchTarget,
        minHeight: 36,
        paddingHorizontal: 14,
        borderRadius: theme.radii.full,
    },
    surface: { backgroundColor: theme.colors.surface },
    muted: { backgroundColor: theme.colors.surfaceVariant },
    floating: { backgroundColor: theme.colors.surface, ...theme.shadows.md },
    selected: { backgroundColor: theme.colors.primary },
    label: { flexShrink: 1, fontSize: theme.typography.label.fontSize },
}));
