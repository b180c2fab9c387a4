import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(({ spacing }) => ({
    flexible: { flex: 1 },
    row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    featuredImage: { height: 192, alignItems: 'flex-start', padding: spacing.md },
    featuredBody: { padding: spacing.lg, paddingTop: spacing.md },
    compactCard: { minHeight: 124, flexDirection: 'row' },
    compactImage: { width: '33.5%', alignItems: 'flex-start', padding: spacing.sm },
    compactBody: {
        flex: 1,
        justifyContent: 'center',
        padding: spacing.md,
        paddingLeft: spacing.lg,
    },
    overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    message: { marginTop: spacing.xs },
    settingBanner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
