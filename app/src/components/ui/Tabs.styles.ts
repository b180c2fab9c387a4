import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles((theme) => ({
    row: { flexDirection: 'row' },
    tab: {
        flex: 1,
        justifyContent: 'center',
        minHeight: 44,
        borderBottomWidth: 3,
        borderBottomColor: theme.colors.divider,
    },
    selectedTab: { borderBottomColor: theme.colors.secondary },
    pressedTab: { opacity: 0.6 },
}));
