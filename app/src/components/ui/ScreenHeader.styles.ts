import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        minHeight: theme.sizes.control,
        marginBottom: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
    },
    title: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
