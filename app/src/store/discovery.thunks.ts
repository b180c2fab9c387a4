import type { PhotoCluster } from '../domain/photoClusters';
import * as photoScanService from '../services/photoScan.service';
import type { NewSpotInput } from '../services/spot.service';
import type { SpotChange } from '../services/spotAction';
import * as suggestionService from '../services/suggestion.service';
import { createServiceThunk } from './createServiceThunk';
import { journalChanged } from './journal.events';
import { createSpot } from './journal.thunks';
import type { AppThunk } from './types';

interface AcceptSuggestionInput extends Omit<NewSpotInput, 'source' | 'pastVisits'> {
    suggestionId: string;
    addsPastVisits: boolean;
}

export const scanPhotoLibrary = createServiceThunk(photoScanService.scanPhotoLibrary);
export const openSuggestion = createServiceThunk(suggestionService.openSuggestion);

export function acceptSuggestion({
    addsPastVisits,
    ...input
}: AcceptSuggestionInput): AppThunk<SpotChange> {
    return async (dispatch, _getState, context) => {
        const details = addsPastVisits
            ? await suggestionService.loadSuggestionDetails(context, input.suggestionId)
            : null;
        return dispatch(createSpot({ ...input, source: 'photo', pastVisits: details?.pastVisits }));
    };
}

/** Resolves with the id that `undoDismissal` takes. */
export function dismissSuggestion(cluster: PhotoCluster): AppThunk<string> {
    return async (dispatch, _getState, context) => {
        const suggestionId = await suggestionService.dismissSuggestion(context, cluster);
        dispatch(journalChanged({ rewards: null }));
        return suggestionId;
    };
}

export function undoDismissal(suggestionId: string): AppThunk {
    return async (dispatch, _getState, context) => {
        await suggestionService.undoDismissal(context, suggestionId);
        dispatch(journalChanged({ rewards: null }));
    };
}
