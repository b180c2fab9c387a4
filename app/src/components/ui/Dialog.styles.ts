import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 326,
        borderWidth: 1,
        borderRadius: theme.radii.lg,
        borderColor: theme.colors.divider,
        overflow: 'hidden',
        backgroundColor: theme.colors.surface,
        ...theme.shadows.lg,
    },
    content: { gap: 10, padding: theme.spacing.xxl },
    // Buttons that do not fit side by side stack, with the confirm button on top.
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        gap: theme.spacing.sm,
        marginTop: 10,
    },
    action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
}));
