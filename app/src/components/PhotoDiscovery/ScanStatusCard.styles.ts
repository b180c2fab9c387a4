import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { gap: theme.spacing.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.md },
    texts: { flexGrow: 1, flexBasis: '45%' },
    privacy: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    privacyText: { flex: 1 },
}));
