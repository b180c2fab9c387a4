import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.spacing.md,
        padding: theme.spacing.xxl,
    },
}));
