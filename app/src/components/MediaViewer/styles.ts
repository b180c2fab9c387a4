import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    fill: { flex: 1 },
    video: { width: '100%', height: '100%' },
    page: { overflow: 'hidden' },
    unreadable: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.sm,
        backgroundColor: theme.colors.surfaceVariant,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
    header: { paddingHorizontal: theme.spacing.lg, marginBottom: theme.spacing.md },
}));
