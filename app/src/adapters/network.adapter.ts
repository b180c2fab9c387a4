import * as Network from 'expo-network';

import type { NetworkMonitor, NetworkState } from '../ports/NetworkMonitor';

function toNetworkState({
    type,
    isConnected,
    isInternetReachable,
}: Network.NetworkState): NetworkState {
    // An undetermined field does not mean offline.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    return { isOnline, isWifi: isOnline && type === Network.NetworkStateType.WIFI };
}

export const networkMonitor: NetworkMonitor = {
    getState: async () => toNetworkState(await Network.getNetworkStateAsync()),

    subscribe(listener) {
        const subscription = Network.addNetworkStateListener((state) =>
            listener(toNetworkState(state)),
        );
        return () => subscription.remove();
    },
};
