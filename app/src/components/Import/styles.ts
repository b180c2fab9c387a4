import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    list: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
    listHeader: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
    selectionHeader: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.spacing.sm,
    },
    row: { backgroundColor: theme.colors.surface, overflow: 'hidden' },
    firstRow: { borderTopLeftRadius: theme.radii.md, borderTopRightRadius: theme.radii.md },
    lastRow: { borderBottomLeftRadius: theme.radii.md, borderBottomRightRadius: theme.radii.md },
    emptyTab: { padding: theme.spacing.xxl },
}));
