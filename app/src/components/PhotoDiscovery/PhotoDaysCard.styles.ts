import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    header: { padding: theme.spacing.lg, paddingBottom: theme.spacing.sm },
    row: {
        paddingLeft: theme.spacing.lg,
        paddingRight: theme.spacing.lg,
        paddingVertical: theme.spacing.xs,
    },
    thumbnail: { width: 48, height: 48 },
    footer: { gap: theme.spacing.xs, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
}));
