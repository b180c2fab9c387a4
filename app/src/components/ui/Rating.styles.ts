import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    input: { flexShrink: 1 },
    starButton: { alignItems: 'center', flexShrink: 1, width: theme.sizes.touchTarget },
}));
