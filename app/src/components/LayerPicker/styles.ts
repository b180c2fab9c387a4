import { createUseStyles } from '../../theme';

/** The selection border and its gap, which extend beyond the thumbnail. */
const FRAME_WIDTH = 4;

export const useStyles = createUseStyles((theme) => ({
    tileRow: { flexDirection: 'row', gap: theme.spacing.md },
    tile: { flex: 1 },
    frame: {
        margin: -FRAME_WIDTH,
        marginTop: 0,
        marginBottom: FRAME_WIDTH,
        padding: FRAME_WIDTH / 2,
        borderWidth: FRAME_WIDTH / 2,
        borderRadius: theme.radii.md + FRAME_WIDTH,
        borderColor: 'transparent',
    },
    selectedFrame: { borderColor: theme.colors.link },
    thumbnail: {
        height: 88,
        borderRadius: theme.radii.md,
        borderWidth: 1,
        borderColor: theme.colors.divider,
    },
    check: {
        position: 'absolute',
        top: theme.spacing.sm,
        right: theme.spacing.sm,
        padding: theme.spacing.xs,
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.link,
    },
    badge: { position: 'absolute', bottom: theme.spacing.sm, alignSelf: 'center' },
    countryList: { marginHorizontal: -theme.spacing.md },
    countryCode: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.secondaryContainer,
    },
}));
