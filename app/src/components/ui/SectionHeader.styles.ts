import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.spacing.md,
        marginTop: theme.spacing.xs,
        marginBottom: -theme.spacing.xs,
    },
    title: { flexShrink: 1 },
    link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
