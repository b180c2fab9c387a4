/** Valid entities and inputs for tests, each with overridable defaults. */
import type { MediaFile, Spot, SpotSummary, Visit } from '../../app/src/domain/types';
import type { MediaSource } from '../../app/src/ports/MediaPicker';
import { copyMedia } from '../../app/src/services/mediaFile.service';
import { createSpot, type NewSpotInput } from '../../app/src/services/spot.service';
import type { SpotChange } from '../../app/src/services/spotAction';
import { logVisit, type VisitInput } from '../../app/src/services/visit.service';
import type { TestContext } from './createTestContext';

const CREATED_AT = Date.parse('2026-06-01T10:00:00Z');
const SPOT_FIELDS = {
    name: 'Two Heron Cove',
    activityId: 'canoeing',
    lat: 46.6184,
    lon: 8.2417,
    rating: null,
    favourite: false,
} as const;

export function buildSpotInput(overrides: Partial<NewSpotInput> = {}): NewSpotInput {
    return {
        ...SPOT_FIELDS,
        accuracyM: null,
        note: null,
        source: 'manual',
        media: [],
        ...overrides,
    };
}

export function buildSpot(overrides: Partial<Spot> = {}): Spot {
    return {
        ...SPOT_FIELDS,
        id: 'spot-1',
        accuracyM: null,
        note: null,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
        coverMediaId: null,
        source: 'manual',
        photoXpAwarded: 0,
        ...overrides,
    };
}

export function buildSpotSummary(overrides: Partial<SpotSummary> = {}): SpotSummary {
    return {
        ...SPOT_FIELDS,
        id: 'spot-1',
        createdAt: CREATED_AT,
        coverMediaId: null,
        mediaCount: 0,
        visitCount: 0,
        lastVisitedAt: null,
        lastVisitDate: null,
        ...overrides,
    };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
    return {
        id: 'visit-1',
        spotId: 'spot-1',
        visitedAt: CREATED_AT,
        localDate: '2026-06-01',
        note: null,
        xpAwarded: 10,
        photoXpAwarded: 0,
        ...overrides,
    };
}

/** Puts an original on the fake disk, outside the app's storage. Its content is its file name. */
export async function addMediaSource(
    context: TestContext,
    overrides: Partial<MediaSource> = {},
): Promise<MediaSource> {
    const fileName = overrides.fileName ?? `${context.idGenerator.createId()}.heic`;
    const uri = `file:///library/${fileName}`;
    await context.disk.writeFile(uri, new TextEncoder().encode(fileName));
    return {
        uri,
        kind: 'photo',
        fileName,
        assetId: null,
        takenAt: null,
        durationS: null,
        ...overrides,
    };
}

/** Copies `photoCount` new photos into the app's storage, as a form does before saving. */
export async function addPhotoFiles(
    context: TestContext,
    photoCount: number,
): Promise<MediaFile[]> {
    const sources = await Promise.all(
        Array.from({ length: photoCount }, () => addMediaSource(context)),
    );
    const { files } = await copyMedia(context, sources, { remainingCount: photoCount });
    return files;
}

/** Saves a spot through the service and returns its id. */
export async function addSpot(
    context: TestContext,
    overrides: Partial<NewSpotInput> = {},
): Promise<string> {
    const { summary } = await createSpot(context, buildSpotInput(overrides));
    return summary.id;
}

/** Logs a visit through the service, by default at the clock's time. */
export function addVisit(
    context: TestContext,
    spotId: string,
    overrides: Partial<VisitInput> = {},
): Promise<SpotChange> {
    return logVisit(context, spotId, {
        visitedAt: context.clock.now(),
        note: null,
        media: [],
        ...overrides,
    });
}
