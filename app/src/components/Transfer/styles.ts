import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    progress: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
}));
