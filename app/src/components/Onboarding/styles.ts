import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    heading: { gap: theme.spacing.xs, marginTop: 6 },
    languageGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    languageCard: { minWidth: '40%' },
    permissionStatus: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
