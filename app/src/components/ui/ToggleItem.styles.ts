import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    track: {
        justifyContent: 'center',
        width: 50,
        height: 30,
        paddingLeft: 1,
        borderWidth: 2,
        borderRadius: theme.radii.full,
        borderColor: theme.colors.outline,
        backgroundColor: theme.colors.surfaceVariant,
    },
    checkedTrack: { borderColor: theme.colors.secondary, backgroundColor: theme.colors.secondary },
    thumb: {
        width: 24,
        height: 24,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.outline,
    },
    checkedThumb: { backgroundColor: theme.colors.onPrimary },
}));
