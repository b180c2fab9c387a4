import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.inverseSurface },
    track: { flexDirection: 'row' },
    illustrations: { flex: 1, marginBottom: -theme.radii.lg, pointerEvents: 'none' },
    illustration: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    skipButton: { position: 'absolute', top: theme.spacing.md, right: theme.spacing.lg },
    sheet: {
        maxHeight: '60%',
        borderTopLeftRadius: theme.radii.lg,
        borderTopRightRadius: theme.radii.lg,
        backgroundColor: theme.colors.surface,
    },
    indicator: { margin: theme.spacing.xxl, marginBottom: theme.spacing.lg },
    textScroller: { flexGrow: 0 },
    texts: { flex: 1, gap: 10, paddingHorizontal: theme.spacing.xxl },
    nextButton: { margin: theme.spacing.xxl, marginBottom: theme.spacing.md },
}));
