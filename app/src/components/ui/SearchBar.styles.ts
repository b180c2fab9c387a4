import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: theme.spacing.md,
        paddingRight: theme.spacing.xs,
        borderRadius: theme.radii.md,
    },
    surface: { backgroundColor: theme.colors.surface, ...theme.shadows.sm },
    muted: { backgroundColor: theme.colors.surfaceVariant },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: theme.sizes.control,
        paddingHorizontal: 10,
        outlineStyle: 'solid',
        outlineWidth: 0,
        color: theme.colors.onSurface,
        fontFamily: theme.typography.body.fontFamily,
        fontSize: theme.typography.body.fontSize,
    },
}));
