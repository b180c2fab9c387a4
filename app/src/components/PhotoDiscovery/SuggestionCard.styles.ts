import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { padding: theme.spacing.md, gap: theme.spacing.md },
    mapButton: {
        position: 'absolute',
        inset: 0,
        alignItems: 'flex-start',
        justifyContent: 'flex-end',
        padding: theme.spacing.sm,
    },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        rowGap: theme.spacing.sm,
    },
    texts: { flexGrow: 1, flexBasis: 96, paddingLeft: theme.spacing.xs },
    buttons: {
        flexDirection: 'row',
        flexShrink: 1,
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: theme.spacing.xs,
    },
}));
