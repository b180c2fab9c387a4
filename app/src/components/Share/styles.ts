import { createUseStyles } from '../../theme';

const OPTION_BORDER_WIDTH = 2;

export const useStyles = createUseStyles((theme) => ({
    previewShadow: {
        alignSelf: 'center',
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.surface,
        ...theme.shadows.md,
    },
    previewClip: {
        borderRadius: theme.radii.md,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
    optionScroller: { flexGrow: 0, marginHorizontal: -theme.spacing.lg },
    options: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.lg,
        gap: OPTION_BORDER_WIDTH,
    },
    yearOptions: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
    option: {
        padding: OPTION_BORDER_WIDTH,
        borderWidth: OPTION_BORDER_WIDTH,
        borderColor: 'transparent',
        borderRadius: theme.radii.md,
    },
    selectedOption: { borderColor: theme.colors.link },
    optionImage: { width: 52, height: 52, borderRadius: theme.radii.sm },
}));
