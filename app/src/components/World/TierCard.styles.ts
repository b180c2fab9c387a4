import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    card: { gap: theme.spacing.sm, ...theme.shadows.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
    fill: { flex: 1 },
    dayCaption: { maxWidth: '55%' },
    segments: { flexDirection: 'row', gap: theme.spacing.xs, marginTop: theme.spacing.xs },
    lockedSegment: {
        flex: 1,
        height: 8,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.divider,
    },
    lock: {
        width: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radii.full,
        backgroundColor: theme.colors.highlight,
    },
}));
