import { StyleSheet } from 'react-native';

import { createUseStyles, lightTheme } from '../../theme';

export const CLUSTER_SIZE = 52;

/** Includes the margins of the Google or Apple logo. */
const PROVIDER_LOGO_HEIGHT = 36;

export const pinStyles = StyleSheet.create({ scaledFromTip: { transformOrigin: '50% 92%' } });

export const clusterStyles = StyleSheet.create({
    ring: {
        width: CLUSTER_SIZE,
        height: CLUSTER_SIZE,
        padding: 6,
        borderRadius: CLUSTER_SIZE / 2,
        backgroundColor: `${lightTheme.colors.primary}3D`,
    },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CLUSTER_SIZE / 2,
        borderWidth: 2,
        borderColor: lightTheme.colors.surface,
        backgroundColor: lightTheme.colors.primary,
    },
});

export const useStyles = createUseStyles((theme) => ({
    statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
    overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
    footer: { paddingHorizontal: theme.spacing.lg, pointerEvents: 'box-none' },
    footerControls: { gap: theme.spacing.md, pointerEvents: 'box-none' },
    footerRow: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        gap: theme.spacing.md,
        pointerEvents: 'box-none',
    },
    showSpotsChip: { alignSelf: 'center', marginBottom: PROVIDER_LOGO_HEIGHT },
    floating: theme.shadows.md,
    spotList: { flexGrow: 0 },
    spotListContent: { gap: theme.spacing.sm },
    listedSpot: { backgroundColor: theme.colors.surfaceVariant },
}));
