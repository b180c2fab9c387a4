import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    image: { borderRadius: theme.radii.sm, backgroundColor: theme.colors.surfaceVariant },
}));
