import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { flexDirection: 'row', paddingVertical: theme.spacing.md },
    column: { flex: 1, paddingHorizontal: 2 },
    dividedColumn: { borderLeftWidth: 1, borderLeftColor: theme.colors.divider },
    valueRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.xs,
    },
    value: { flexShrink: 1 },
}));
