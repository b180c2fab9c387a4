import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    explanation: { flexGrow: 0, paddingVertical: theme.spacing.md },
}));
