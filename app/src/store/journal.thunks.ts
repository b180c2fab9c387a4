import type { Rewards } from '../domain/progress/rewards';
import type { ServiceContext } from '../services/context';
import * as spotService from '../services/spot.service';
import type { SpotChange } from '../services/spotAction';
import * as visitService from '../services/visit.service';
import { journalChanged } from './journal.events';
import { spotDeleted, spotSaved, spotsLoaded } from './spots.slice';
import type { AppThunk } from './types';

/** Wraps a service that changes one spot in a thunk that publishes the result to the store. */
function createSpotThunk<Arguments extends unknown[]>(
    service: (context: ServiceContext, ...serviceArguments: Arguments) => Promise<SpotChange>,
): (...serviceArguments: Arguments) => AppThunk<SpotChange> {
    return (...serviceArguments) =>
        async (dispatch, _getState, context) => {
            const change = await service(context, ...serviceArguments);
            dispatch(spotSaved(change.summary));
            dispatch(journalChanged({ rewards: change.rewards }));
            return change;
        };
}

export const createSpot = createSpotThunk(spotService.createSpot);
export const updateSpot = createSpotThunk(spotService.updateSpot);
export const patchSpot = createSpotThunk(spotService.patchSpot);
export const removeMedia = createSpotThunk(spotService.removeMedia);
export const logVisit = createSpotThunk(visitService.logVisit);
export const updateVisit = createSpotThunk(visitService.updateVisit);
export const deleteVisit = createSpotThunk(visitService.deleteVisit);
export const addPastVisits = createSpotThunk(visitService.addPastVisits);

export function deleteSpot(spotId: string): AppThunk {
    return async (dispatch, _getState, context) => {
        const rewards = await spotService.deleteSpot(context, spotId);
        dispatch(spotDeleted(spotId));
        dispatch(journalChanged({ rewards }));
    };
}

/** Reads all spots again after an action that changed many, such as an import or a restore. */
export function reloadJournal(rewards: Rewards | null = null): AppThunk {
    return async (dispatch, _getState, context) => {
        dispatch(spotsLoaded(await spotService.loadSpotSummaries(context)));
        dispatch(journalChanged({ rewards }));
    };
}
