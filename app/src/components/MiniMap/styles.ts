import { StyleSheet } from 'react-native';

import { lightTheme } from '../../theme';

const { colors, spacing } = lightTheme;

export const styles = StyleSheet.create({
    map: { overflow: 'hidden', backgroundColor: colors.divider },
    tile: { position: 'absolute' },
    credit: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        maxWidth: '100%',
        paddingHorizontal: 3,
        paddingVertical: 1,
        borderTopLeftRadius: spacing.xs,
        backgroundColor: `${colors.surface}D9`,
    },
    creditText: { flexShrink: 1, fontSize: 7, lineHeight: 9, color: colors.onSurface },
});
