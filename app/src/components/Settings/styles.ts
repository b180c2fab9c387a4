import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    about: { alignItems: 'center', gap: theme.spacing.xs, marginTop: theme.spacing.md },
    brand: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
    privacySummary: { gap: theme.spacing.sm },
}));
