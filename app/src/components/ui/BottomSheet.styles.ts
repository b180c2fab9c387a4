import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    sheet: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: 640,
        borderTopLeftRadius: theme.radii.lg,
        borderTopRightRadius: theme.radii.lg,
        backgroundColor: theme.colors.surface,
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginTop: theme.spacing.sm,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.divider,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
        paddingTop: theme.spacing.md,
        paddingBottom: theme.spacing.sm,
    },
    title: { flex: 1 },
    content: {
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
        paddingBottom: theme.spacing.md,
    },
    staticContent: { flexShrink: 1 },
    footer: {
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.lg,
        paddingTop: theme.spacing.sm,
    },
}));
