import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    statusBarBackdrop: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        backgroundColor: theme.colors.inverseSurface,
    },
    hero: {
        alignItems: 'flex-start',
        gap: theme.spacing.xxl,
        padding: theme.spacing.lg,
        backgroundColor: theme.colors.inverseSurface,
    },
    heroTexts: {
        alignItems: 'flex-start',
        alignSelf: 'stretch',
        gap: theme.spacing.xs,
        marginTop: 40,
    },
    content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingBottom: theme.spacing.sm },
    plans: {
        flexDirection: 'row',
        gap: theme.spacing.sm,
        marginTop: theme.spacing.sm,
        marginBottom: theme.spacing.xs,
    },
    plansLoading: { minHeight: 200 },
    links: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginVertical: -theme.spacing.sm,
    },
    notOnSale: { gap: theme.spacing.xs },
    signIn: { marginTop: theme.spacing.sm },
}));
