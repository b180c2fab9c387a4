import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    texts: { flex: 1 },
    cover: { width: 48, height: 48, borderRadius: theme.radii.sm },
    field: { gap: theme.spacing.sm },
    dateButton: {
        minHeight: theme.sizes.control,
        paddingHorizontal: 14,
        paddingVertical: theme.spacing.sm,
        borderWidth: 1,
        borderRadius: theme.radii.md,
        borderColor: theme.colors.outline,
    },
    invalid: { borderColor: theme.colors.error },
    preview: { paddingHorizontal: 14, paddingVertical: theme.spacing.md },
    xpBadge: { alignSelf: 'center' },
}));
