import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { gap: theme.spacing.sm },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.spacing.sm,
    },
    heading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: theme.spacing.md },
    title: { flexShrink: 1 },
}));
