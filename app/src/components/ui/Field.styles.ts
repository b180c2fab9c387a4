import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    labelRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.spacing.md,
    },
    errorRow: { flexDirection: 'row', gap: theme.spacing.xs },
    errorIcon: { marginTop: 1 },
    text: { flexShrink: 1 },
}));
