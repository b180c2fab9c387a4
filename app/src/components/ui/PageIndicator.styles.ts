import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: { flexDirection: 'row', gap: theme.spacing.xs },
    dot: {
        width: 6,
        height: 6,
        borderRadius: 3,
        opacity: 0.7,
        backgroundColor: theme.colors.outline,
    },
    activeDot: { width: 22, opacity: 1, backgroundColor: theme.colors.secondary },
    imageDot: { backgroundColor: theme.colors.onImage },
}));
