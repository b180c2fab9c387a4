import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { deleteStaleToken } from '../services/account.service';
import type { ServiceContext } from '../services/context';
import { loadSpotSummaries } from '../services/spot.service';
import { registerBackupListeners } from './backup.listeners';
import { clockTicked } from './device.slice';
import { registerDiscoveryListeners } from './discovery.listeners';
import { registerJournalListeners } from './journal.listeners';
import { journalApi } from './journalApi';
import { registerMapListeners } from './map.listeners';
import { registerPremiumListeners } from './premium.listeners';
import { registerProgressListeners } from './progress.listeners';
import { rootReducer } from './rootReducer';
import { settingsChanged } from './settings.slice';
import { spotsLoaded } from './spots.slice';
import { registerTransferListeners } from './transfer.listeners';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and loads the state that the first screen needs. */
export async function openStore(context: ServiceContext): Promise<AppStore> {
    const { middleware, startListening } = createListenerMiddleware<
        RootState,
        AppDispatch,
        ServiceContext
    >({ extra: context });
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            // The development checks traverse every spot on every action.
            getDefaultMiddleware({
                thunk: { extraArgument: context },
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(middleware)
                .concat(journalApi.middleware),
    });

    await deleteStaleToken(context);
    store.dispatch(clockTicked(context.clock.now()));
    store.dispatch(settingsChanged(context.settings.get()));
    context.settings.subscribe((settings) => store.dispatch(settingsChanged(settings)));
    store.dispatch(spotsLoaded(await loadSpotSummaries(context)));

    registerJournalListeners(startListening);
    registerMapListeners(startListening);
    registerProgressListeners(startListening);
    registerTransferListeners(startListening);
    registerDiscoveryListeners(startListening);
    registerPremiumListeners(startListening);
    registerBackupListeners(startListening);
    return store;
}
