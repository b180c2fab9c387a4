import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    container: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: theme.spacing.xl,
        paddingVertical: theme.spacing.xl,
    },
    column: { alignSelf: 'center', width: '100%', maxWidth: 310 },
    texts: { gap: theme.spacing.sm },
    actions: { gap: theme.spacing.md },
}));
