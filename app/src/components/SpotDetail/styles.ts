import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    fill: { flex: 1 },
    summary: { gap: theme.spacing.xs, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    note: { marginTop: theme.spacing.xs },
    sections: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.md },
    header: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        zIndex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
        paddingBottom: theme.spacing.md,
    },
    passThrough: { pointerEvents: 'box-none' },
    headerBackground: {
        position: 'absolute',
        inset: 0,
        pointerEvents: 'none',
        backgroundColor: theme.colors.background,
    },
    headerTitle: { flex: 1, pointerEvents: 'none' },
    actions: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.lg,
        paddingTop: theme.spacing.md,
        borderTopWidth: 1,
        borderTopColor: theme.colors.divider,
        backgroundColor: theme.colors.surface,
    },
}));
