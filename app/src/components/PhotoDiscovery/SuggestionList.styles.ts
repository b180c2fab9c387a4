import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    content: { paddingHorizontal: theme.spacing.lg },
    header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
    row: { paddingBottom: theme.spacing.md },
}));
