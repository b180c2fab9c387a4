import { subDays } from 'date-fns';

import { type FamilyId, getActivity } from '../../app/src/domain/catalog';
import { toLocalDate } from '../../app/src/domain/dates';
import { getMediaPath, getThumbnailPath } from '../../app/src/domain/mediaPaths';
import { calculatePhotoXp, SPOT_XP, VISIT_XP } from '../../app/src/domain/progress/xp';
import type { Media, MediaFile, Spot, SpotDetail, Visit } from '../../app/src/domain/types';
import type { ServiceContext } from '../../app/src/services/context';
import { applyRewards } from '../../app/src/services/reward.service';
import { insertMedia } from '../../app/src/storage/media.repository';
import { insertSpots } from '../../app/src/storage/spot.repository';
import { insertVisits } from '../../app/src/storage/visit.repository';
import { getDemoPhotoUri, getDemoVideoUri } from './demoAssets';
import { type ScheduledSpot, type ScheduledVisit, scheduleDemoSpots } from './demoSchedule';
import type { DemoMedia } from './demoSpots';

const VIDEO_DURATION_S = 4;
const UNVISITED_SPOT_AGE_DAYS = 100;
const HOME_VIEWPORT = { lat: 46.64, lon: 8.04, zoom: 9 };

/** The photos are small enough to serve as their own thumbnails, so nothing is converted. */
async function copyDemoFile(
    { documents, idGenerator }: ServiceContext,
    familyId: FamilyId,
    item: DemoMedia,
): Promise<MediaFile> {
    const id = idGenerator.createId();
    const isVideo = item === 'video';
    const localUri = getMediaPath(id, isVideo ? 'webm' : 'jpg');
    const photoUri = getDemoPhotoUri(isVideo ? 'lake-dawn' : `${familyId}-${item}`);
    await Promise.all([
        documents.copyFrom(isVideo ? getDemoVideoUri() : photoUri, localUri),
        documents.copyFrom(photoUri, getThumbnailPath(id)),
    ]);
    return {
        id,
        localUri,
        kind: isVideo ? 'video' : 'photo',
        assetId: null,
        takenAt: null,
        durationS: isVideo ? VIDEO_DURATION_S : null,
        ...(await documents.getChecksum(localUri)),
    };
}

function buildSpot(context: ServiceContext, demoSpot: ScheduledSpot, files: MediaFile[]): Spot {
    const { name, activityId, lat, lon, rating = null, favourite = false, note = null } = demoSpot;
    const createdAt = Math.min(
        subDays(context.clock.now(), UNVISITED_SPOT_AGE_DAYS).getTime(),
        ...demoSpot.visits.map((visit) => visit.visitedAt),
    );
    return {
        id: context.idGenerator.createId(),
        name,
        activityId,
        lat,
        lon,
        accuracyM: 8,
        rating,
        favourite,
        note,
        createdAt,
        updatedAt: createdAt,
        coverMediaId: null,
        source: 'here',
        photoXpAwarded: calculatePhotoXp(files),
    };
}

function buildVisit(
    context: ServiceContext,
    spotId: string,
    { visitedAt, note }: ScheduledVisit,
    files: MediaFile[],
): Visit {
    const photoXpAwarded = calculatePhotoXp(files);
    return {
        id: context.idGenerator.createId(),
        spotId,
        visitedAt,
        localDate: toLocalDate(visitedAt),
        note: note ?? null,
        xpAwarded: VISIT_XP + photoXpAwarded,
        photoXpAwarded,
    };
}

function buildMedia(files: MediaFile[], spotId: string, visitId: string | null): Media[] {
    return files.map((file, sortIndex) => ({
        ...file,
        spotId,
        visitId,
        backedUp: false,
        sortIndex,
    }));
}

async function createSpotDetail(
    context: ServiceContext,
    demoSpot: ScheduledSpot,
): Promise<SpotDetail> {
    const { familyId } = getActivity(demoSpot.activityId);
    const [spotFiles, ...visitFiles] = await Promise.all(
        [demoSpot, ...demoSpot.visits].map(({ media = [] }) =>
            Promise.all(media.map((item) => copyDemoFile(context, familyId, item))),
        ),
    );
    const spot = buildSpot(context, demoSpot, spotFiles);
    const visits = demoSpot.visits.map((visit, index) =>
        buildVisit(context, spot.id, visit, visitFiles[index]),
    );
    const visitMedia = visits.flatMap((visit, index) =>
        buildMedia(visitFiles[index], spot.id, visit.id),
    );
    return { spot, visits, media: [...buildMedia(spotFiles, spot.id, null), ...visitMedia] };
}

/**
 * Adds 40 spots and three years of visits, dated relative to the context's clock. Rewards follow
 * the current entitlement, so set it first.
 */
export async function seedDemoJournal(context: ServiceContext): Promise<void> {
    const details = await Promise.all(
        scheduleDemoSpots(context.clock.now()).map((demoSpot) =>
            createSpotDetail(context, demoSpot),
        ),
    );
    const spots = details.map((detail) => detail.spot);
    const visits = details.flatMap((detail) => detail.visits);
    const media = details.flatMap((detail) => detail.media);
    const spotXp = spots.reduce((sum, spot) => sum + SPOT_XP + spot.photoXpAwarded, 0);
    const visitXp = visits.reduce((sum, visit) => sum + visit.xpAwarded, 0);

    await context.database.runTransaction(async (transaction) => {
        await insertSpots(transaction, spots);
        await insertVisits(transaction, visits);
        await insertMedia(transaction, media);
        await applyRewards(transaction, context, spotXp + visitXp);
    });
    await context.settings.update({ mapViewport: HOME_VIEWPORT });
}
