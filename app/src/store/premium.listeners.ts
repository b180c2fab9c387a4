import { selectIsOnline } from './device.slice';
import { appLaunched, isAppOpened } from './lifecycle.events';
import { refreshEntitlement } from './premium.thunks';
import { selectIsPremium } from './selectors';
import type { RootState, StartListening } from './types';

/** The cached expiry has just passed, although the subscription may have been renewed. */
function hasJustExpired(state: RootState, previousState: RootState): boolean {
    return state.settings.premium && selectIsPremium(previousState) && !selectIsPremium(state);
}

function hasJustReconnected(state: RootState, previousState: RootState): boolean {
    return selectIsOnline(state) && !selectIsOnline(previousState);
}

export function registerPremiumListeners(startListening: StartListening): void {
    startListening({
        predicate: (action, state, previousState) =>
            isAppOpened(action) ||
            hasJustExpired(state, previousState) ||
            hasJustReconnected(state, previousState),
        effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
    });
    startListening({
        actionCreator: appLaunched,
        effect: (_action, { dispatch, extra: { billing } }) => {
            billing.subscribeToChanges?.(() => void dispatch(refreshEntitlement()));
        },
    });
}
