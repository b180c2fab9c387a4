import { StyleSheet } from 'react-native';

import { createUseStyles, lightTheme } from '../../theme';

export const USER_DOT_SIZE = 20;

export const markerStyles = StyleSheet.create({
    pinIcon: {
        position: 'absolute',
        top: 0,
        right: 0,
        left: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    centeredPin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
    userDot: {
        width: USER_DOT_SIZE,
        height: USER_DOT_SIZE,
        borderRadius: USER_DOT_SIZE / 2,
        borderWidth: 3.5,
        borderColor: lightTheme.colors.surface,
        backgroundColor: lightTheme.colors.accent,
    },
});

export const useStyles = createUseStyles((theme) => ({
    canvas: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.background },
    controls: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingRight: theme.spacing.lg,
        pointerEvents: 'box-none',
    },
    leadingControls: { flex: 1, pointerEvents: 'box-none' },
    buttons: { gap: theme.spacing.sm, pointerEvents: 'box-none' },
    // The padding holds the chips' shadows, which the scroll view would clip.
    chipScroll: {
        flexGrow: 0,
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginTop: -9,
        marginBottom: -13,
    },
    chips: {
        flexDirection: 'row',
        gap: theme.spacing.sm,
        paddingTop: theme.spacing.lg,
        paddingRight: theme.spacing.md,
        paddingBottom: theme.spacing.xl,
        paddingLeft: theme.spacing.lg,
    },
    notice: {
        marginTop: theme.spacing.sm,
        marginRight: theme.spacing.sm,
        marginLeft: theme.spacing.lg,
        paddingVertical: 7,
        minHeight: theme.sizes.control,
        ...theme.shadows.md,
    },
    attribution: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: theme.spacing.xs,
        paddingHorizontal: 6,
        paddingVertical: 3,
        borderRadius: 6,
        backgroundColor: theme.colors.surface,
    },
    sourceLogo: { width: 20, height: 20 },
    credit: { flexShrink: 1, fontSize: 10, lineHeight: 13 },
}));
