import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionFix } from '../ports/LocationService';
import type { NetworkState } from '../ports/NetworkMonitor';

interface DeviceState {
    /** Updated each minute, on returning to the foreground and after each journal change. */
    now: number;
    isAppActive: boolean;
    network: NetworkState;
    /** The newest fix, or `null` without one or without permission. */
    position: PositionFix | null;
}

const initialState: DeviceState = {
    now: 0,
    isAppActive: true,
    network: { isOnline: true, isWifi: false },
    position: null,
};

export const deviceSlice = createSlice({
    name: 'device',
    initialState,
    reducers: {
        clockTicked(device, action: PayloadAction<number>) {
            device.now = action.payload;
        },
        appActivityChanged(device, action: PayloadAction<boolean>) {
            device.isAppActive = action.payload;
        },
        networkChanged(device, action: PayloadAction<NetworkState>) {
            device.network = action.payload;
        },
        positionChanged(device, action: PayloadAction<PositionFix | null>) {
            device.position = action.payload;
        },
    },
    selectors: {
        selectNow: (device) => device.now,
        selectIsAppActive: (device) => device.isAppActive,
        selectIsOnline: (device) => device.network.isOnline,
        selectPosition: (device) => device.position,
    },
});

export const { clockTicked, appActivityChanged, networkChanged, positionChanged } =
    deviceSlice.actions;
export const { selectNow, selectIsAppActive, selectIsOnline, selectPosition } =
    deviceSlice.selectors;
