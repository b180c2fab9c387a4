import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: {
        flex: 1,
        paddingLeft: 14,
        paddingRight: 10,
        paddingVertical: 10,
        borderWidth: 2,
        borderRadius: theme.radii.md,
        borderColor: theme.colors.surface,
        backgroundColor: theme.colors.surface,
        ...theme.shadows.sm,
    },
    selected: { borderColor: theme.colors.link, backgroundColor: theme.colors.secondaryContainer },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    title: { flex: 1 },
    badge: { position: 'absolute', top: -14, right: 36 },
}));
