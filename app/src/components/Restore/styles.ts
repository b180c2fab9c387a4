import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    table: { padding: theme.spacing.md, gap: theme.spacing.sm, marginVertical: theme.spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    rowLabel: { flex: 1.2 },
    cell: { flex: 1 },
}));
