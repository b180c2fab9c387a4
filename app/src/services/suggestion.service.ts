import { getCentroid, type PhotoCluster } from '../domain/photoClusters';
import {
    type DatedPhoto,
    groupPhotosByDay,
    type PhotoDaySummary,
    type PhotoVisit,
    selectPhotosAcrossDays,
    toPastVisit,
} from '../domain/photoDays';
import { isFrequentLocation } from '../domain/suggestions';
import type { Coordinates, SuggestionStatus } from '../domain/types';
import { isVisitInFuture, MAX_MEDIA_PER_SPOT } from '../domain/validation';
import type { MediaSource } from '../ports/MediaPicker';
import { toMediaSource } from '../ports/PhotoLibrary';
import { listPhotoDaysNear, listPhotosByAssetId } from '../storage/scanIndex.repository';
import { findSpot } from '../storage/spot.repository';
import {
    deleteSuggestionRow,
    findSuggestion,
    findSuggestionByCentroid,
    insertSuggestions,
    listReviewedSuggestions,
    updateSuggestionStatus,
} from '../storage/suggestion.repository';
import { listSpotVisits } from '../storage/visit.repository';
import type { ServiceContext } from './context';

/** What the spot form needs in order to accept a suggestion. */
export interface SuggestionDetails {
    position: Coordinates;
    /** Oldest first. */
    photos: DatedPhoto[];
    defaultPhotos: MediaSource[];
    pastVisits: PhotoVisit[];
    addsPastVisitsByDefault: boolean;
}

/** A cluster that is stored again keeps its id, to which a draft of the spot form may refer. */
function storeSuggestion(
    context: ServiceContext,
    cluster: PhotoCluster,
    status: SuggestionStatus,
): Promise<string> {
    return context.database.runTransaction(async (transaction) => {
        const storedSuggestion = await findSuggestionByCentroid(transaction, getCentroid(cluster));
        const id = storedSuggestion?.id ?? context.idGenerator.createId();
        await deleteSuggestionRow(transaction, id);
        await insertSuggestions(transaction, [{ ...cluster, id, status }]);
        return id;
    });
}

/** Stores `cluster` for the spot form and returns its id. Only saving the spot accepts it. */
export function openSuggestion(context: ServiceContext, cluster: PhotoCluster): Promise<string> {
    return storeSuggestion(context, cluster, 'new');
}

/** Returns the id that `undoDismissal` takes. */
export function dismissSuggestion(context: ServiceContext, cluster: PhotoCluster): Promise<string> {
    return storeSuggestion(context, cluster, 'dismissed');
}

export function undoDismissal(context: ServiceContext, suggestionId: string): Promise<void> {
    return context.database.runTransaction((transaction) =>
        updateSuggestionStatus(transaction, suggestionId, 'new'),
    );
}

export function loadReviewedSuggestions(context: ServiceContext): Promise<PhotoCluster[]> {
    return context.database.runTransaction(listReviewedSuggestions);
}

export function loadSuggestionDetails(
    context: ServiceContext,
    suggestionId: string,
): Promise<SuggestionDetails | null> {
    return context.database.runTransaction(async (transaction) => {
        const suggestion = await findSuggestion(transaction, suggestionId);
        if (!suggestion) {
            return null;
        }
        const days = groupPhotosByDay(await listPhotosByAssetId(transaction, suggestion.assetIds));
        const now = context.clock.now();
        return {
            position: getCentroid(suggestion),
            photos: days.flatMap(({ photos }) => photos),
            defaultPhotos: selectPhotosAcrossDays(days, MAX_MEDIA_PER_SPOT).map((photo) =>
                toMediaSource(context.photoLibrary, photo),
            ),
            pastVisits: days
                .map(toPastVisit)
                .filter(({ visitedAt }) => !isVisitInFuture(visitedAt, now)),
            addsPastVisitsByDefault: !isFrequentLocation(days.length),
        };
    });
}

/** Returns the past days, newest first, with indexed photos at the spot but no visit to it. */
export function loadUnvisitedPhotoDays(
    context: ServiceContext,
    spotId: string,
): Promise<PhotoDaySummary[]> {
    return context.database.runTransaction(async (transaction) => {
        const spot = await findSpot(transaction, spotId);
        if (!spot) {
            return [];
        }
        const now = context.clock.now();
        const visits = await listSpotVisits(transaction, spotId);
        const visitedDates = new Set(visits.map(({ localDate }) => localDate));
        const days = await listPhotoDaysNear(transaction, spot);
        return days.filter(
            ({ localDate, visitedAt }) =>
                !visitedDates.has(localDate) && !isVisitInFuture(visitedAt, now),
        );
    });
}
