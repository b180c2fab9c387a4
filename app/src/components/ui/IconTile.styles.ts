import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.md },
    tonal: { backgroundColor: theme.colors.secondaryContainer },
    highlight: { backgroundColor: theme.colors.highlight },
    muted: { backgroundColor: theme.colors.surfaceVariant },
}));
