import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    fill: { flex: 1, overflow: 'hidden' },
    closing: { pointerEvents: 'none' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
    layer: { flex: 1, pointerEvents: 'box-none' },
    bottom: { justifyContent: 'flex-end', paddingTop: theme.spacing.xxl },
    center: { alignItems: 'center', justifyContent: 'center', padding: theme.spacing.lg },
}));
