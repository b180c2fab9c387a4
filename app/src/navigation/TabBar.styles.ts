import { createUseStyles } from '../theme';

export const useStyles = createUseStyles((theme) => ({
    // The negative margin lets the scene show behind the rounded corners. See `useBottomInset`.
    bar: {
        flexDirection: 'row',
        marginTop: -theme.radii.md,
        borderTopLeftRadius: theme.radii.md,
        borderTopRightRadius: theme.radii.md,
        backgroundColor: theme.colors.inverseSurface,
    },
    // Unlike `flex: 1`, `flexGrow` gives a long label a wider item instead of truncating it.
    item: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        minWidth: 56,
        paddingTop: 10,
        paddingBottom: theme.spacing.xs,
    },
    indicator: {
        position: 'absolute',
        top: 0,
        width: 28,
        height: 3,
        borderBottomLeftRadius: 3,
        borderBottomRightRadius: 3,
        backgroundColor: theme.colors.inversePrimary,
    },
    label: { fontSize: 12, lineHeight: 16 },
    badge: {
        position: 'absolute',
        top: 6,
        left: '50%',
        marginLeft: 6,
        alignItems: 'center',
        minWidth: 18,
        paddingHorizontal: theme.spacing.xs,
        paddingVertical: 2,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.highlight,
    },
}));
