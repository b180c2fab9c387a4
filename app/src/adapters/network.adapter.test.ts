import { getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './network.adapter';

jest.mock('expo-network', () => ({
    NetworkStateType: { WIFI: 'WIFI' },
    getNetworkStateAsync: jest.fn(),
}));

it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
])('maps %j to isOnline %s', async (state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
    expect((await networkMonitor.getState()).isOnline).toBe(expected);
});
