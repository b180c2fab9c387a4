import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: {
        paddingLeft: theme.spacing.lg,
        paddingRight: theme.spacing.md,
        paddingVertical: theme.spacing.xs,
    },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.spacing.sm },
    headerRow: { justifyContent: 'flex-end' },
    name: { flex: 1, marginLeft: theme.spacing.sm },
    freeColumn: { width: '17%', minWidth: 50 },
    premiumColumn: { width: '28%', alignItems: 'center' },
}));
