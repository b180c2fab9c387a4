import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(() => ({
    footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
    text: { flexShrink: 1 },
}));
