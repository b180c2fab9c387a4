import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    // `bottom` clears both the tab bar and a screen footer with one button.
    host: {
        position: 'absolute',
        right: theme.spacing.lg,
        bottom: 84,
        left: theme.spacing.lg,
        pointerEvents: 'box-none',
    },
}));
