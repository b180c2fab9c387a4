import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    divider: { height: 1, backgroundColor: theme.colors.divider },
    inset: { marginLeft: 50 },
}));
