import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { padding: theme.spacing.md, gap: theme.spacing.md },
    mapBadge: { position: 'absolute', left: theme.spacing.sm, bottom: theme.spacing.sm },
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
