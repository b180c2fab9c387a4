import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        minHeight: 52,
        paddingLeft: theme.spacing.lg,
        paddingRight: theme.spacing.md,
        paddingVertical: 10,
    },
    rowWithLeading: { paddingLeft: theme.spacing.md },
    texts: { flex: 1 },
    trailing: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        maxWidth: '70%',
    },
    pressed: { backgroundColor: theme.colors.divider },
    disabled: { opacity: 0.6 },
}));
