import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    track: {
        height: 8,
        borderRadius: theme.radii.full,
        overflow: 'hidden',
        backgroundColor: theme.colors.divider,
    },
    inverseTrack: { backgroundColor: theme.colors.inverseTrack },
    fill: { height: '100%', borderRadius: theme.radii.full },
    secondary: { backgroundColor: theme.colors.secondary },
    highlight: { backgroundColor: theme.colors.highlight },
}));
