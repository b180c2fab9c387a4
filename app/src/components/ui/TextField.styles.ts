import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    field: { gap: theme.spacing.sm },
    input: {
        minHeight: theme.sizes.control,
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderWidth: 1,
        borderRadius: theme.radii.md,
        borderColor: theme.colors.outline,
        outlineStyle: 'solid',
        outlineWidth: 0,
        backgroundColor: theme.colors.surface,
        color: theme.colors.onSurface,
        fontFamily: theme.typography.body.fontFamily,
        fontSize: theme.typography.body.fontSize,
    },
    multiline: {
        minHeight: 92,
        maxHeight: 220,
        lineHeight: theme.typography.body.lineHeight,
        textAlignVertical: 'top',
    },
    // The padding offsets the wider border, so the text does not shift on focus.
    emphasized: {
        paddingHorizontal: 13,
        paddingVertical: 11,
        borderWidth: 2,
        borderColor: theme.colors.link,
    },
    invalid: { borderColor: theme.colors.error },
}));
