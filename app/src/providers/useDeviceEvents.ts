import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NetworkState } from '../ports/NetworkMonitor';
import { appActivityChanged, clockTicked, networkChanged } from '../store/device.slice';
import { useAppDispatch } from '../store/hooks';
import { appForegrounded, appLaunched } from '../store/lifecycle.events';
import { useDependencies } from './DependenciesProvider';

const CLOCK_INTERVAL_MS = 60_000;

/** Forwards the launch, the app state, the time and the network state to the store. */
export function useDeviceEvents(): void {
    const { clock, network } = useDependencies();
    const dispatch = useAppDispatch();

    useEffect(() => {
        const timer = setInterval(() => dispatch(clockTicked(clock.now())), CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [clock, dispatch]);

    useEffect(() => {
        function publishNetworkState(state: NetworkState): void {
            dispatch(networkChanged(state));
        }
        void network.getState().then(publishNetworkState);
        return network.subscribe(publishNetworkState);
    }, [network, dispatch]);

    useEffect(() => {
        if (AppState.currentState === 'background' || AppState.currentState === 'inactive') {
            dispatch(appActivityChanged(false));
        }
        dispatch(appLaunched());
        const subscription = AppState.addEventListener('change', (appState) => {
            dispatch(appActivityChanged(appState === 'active'));
            if (appState === 'active') {
                dispatch(clockTicked(clock.now()));
                dispatch(appForegrounded());
            }
        });
        return () => subscription.remove();
    }, [clock, dispatch]);
}
