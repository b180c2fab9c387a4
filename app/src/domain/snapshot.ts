/** The versioned JSON form of a journal, shared by the export, the archive and the online backup. */
import { z } from 'zod';

import { getMediaPath } from './mediaPaths';
import { TransferError } from './transferError';
import {
    CHALLENGE_PERIODS,
    MEDIA_KINDS,
    MEMORY_KINDS,
    SPOT_SOURCES,
    SUGGESTION_STATUSES,
    WORLD_TIERS,
} from './types';
import {
    activityIdSchema,
    latitudeSchema,
    longitudeSchema,
    spotFieldsSchema,
    visitFieldsSchema,
} from './validation';

export const SNAPSHOT_FORMAT_VERSION = 1;
/** The name of the snapshot inside an archive. */
export const SNAPSHOT_FILE_NAME = 'journal.json';

/** The range of `Date`. Formatting an instant outside it throws. */
const MAX_INSTANT = 8.64e15;

// Ids become file names, also on file systems that ignore case.
const idSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
const instantSchema = z.number().min(-MAX_INSTANT).max(MAX_INSTANT);
const countSchema = z.int().nonnegative();
const localDateSchema = z.iso.date();

const spotSchema = z.object({
    id: idSchema,
    ...spotFieldsSchema.shape,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    coverMediaId: idSchema.nullable(),
    source: z.enum(SPOT_SOURCES),
    photoXpAwarded: countSchema,
});

const visitSchema = z.object({
    id: idSchema,
    spotId: idSchema,
    visitedAt: instantSchema,
    localDate: localDateSchema,
    note: visitFieldsSchema.shape.note,
    xpAwarded: countSchema,
    photoXpAwarded: countSchema,
});

function hasOwnMediaPath({ id, localUri }: { id: string; localUri: string }): boolean {
    const extension = /\.([a-z0-9]{2,4})$/.exec(localUri)?.[1];
    return extension !== undefined && localUri === getMediaPath(id, extension);
}

const mediaSchema = z
    .object({
        id: idSchema,
        spotId: idSchema,
        visitId: idSchema.nullable(),
        kind: z.enum(MEDIA_KINDS),
        localUri: z.string(),
        assetId: z.string().nullable(),
        takenAt: instantSchema.nullable(),
        durationS: z.number().nonnegative().nullable(),
        byteCount: countSchema,
        md5: z.string().regex(/^[0-9a-f]{32}$/),
        sortIndex: z.int(),
    })
    .refine(hasOwnMediaPath, { path: ['localUri'], error: 'Expected media/<id>.<extension>' });

const challengeSchema = z.object({
    id: z.string(),
    period: z.enum(CHALLENGE_PERIODS),
    periodStart: localDateSchema,
    ruleKey: z.string(),
    target: countSchema,
    progress: countSchema,
    completedAt: instantSchema.nullable(),
});

const memorySchema = z.object({
    id: z.string(),
    kind: z.enum(MEMORY_KINDS),
    spotId: idSchema.nullable(),
    activityId: activityIdSchema.nullable(),
    date: localDateSchema,
    seen: z.boolean(),
});

const worldSlotSchema = z.object({
    spotId: idSchema,
    tier: z.literal(WORLD_TIERS),
    slotIndex: countSchema,
    activityId: activityIdSchema,
});

const suggestionSchema = z.object({
    id: z.string(),
    centroidLat: latitudeSchema,
    centroidLon: longitudeSchema,
    assetIds: z.array(z.string()),
    firstAt: instantSchema,
    lastAt: instantSchema,
    status: z.enum(SUGGESTION_STATUSES),
});

const snapshotSchema = z.object({
    formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
    createdAt: instantSchema,
    spots: z.array(spotSchema),
    visits: z.array(visitSchema),
    media: z.array(mediaSchema),
    progress: z.object({ xp: countSchema, highestWorldTier: z.literal(WORLD_TIERS) }),
    trophies: z.array(z.object({ trophyId: z.string(), unlockedAt: instantSchema })),
    challenges: z.array(challengeSchema),
    memories: z.array(memorySchema),
    worldSlots: z.array(worldSlotSchema),
    suggestions: z.array(suggestionSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotMedia = z.infer<typeof mediaSchema>;

export const JOURNAL_COUNT_KEYS = ['spotCount', 'visitCount', 'mediaCount'] as const;
export type JournalCounts = Record<(typeof JOURNAL_COUNT_KEYS)[number], number>;

function collectUniqueIds(listName: string, records: { id: string }[]): Set<string> {
    const ids = new Set(records.map((record) => record.id));
    if (ids.size < records.length) {
        throw new TransferError('invalidSnapshot', `${listName} contains duplicate ids`);
    }
    return ids;
}

function assertReferences<Key extends string>(
    records: Record<Key, string | null>[],
    key: Key,
    ids: Set<string>,
): void {
    for (const record of records) {
        const id = record[key];
        if (id !== null && !ids.has(id)) {
            throw new TransferError('invalidSnapshot', `${key} ${id} refers to no record`);
        }
    }
}

function assertIntegrity({ spots, visits, media, memories, worldSlots }: Snapshot): void {
    assertReferences(
        [...visits, ...media, ...memories, ...worldSlots],
        'spotId',
        collectUniqueIds('spots', spots),
    );
    assertReferences(media, 'visitId', collectUniqueIds('visits', visits));
    assertReferences(spots, 'coverMediaId', collectUniqueIds('media', media));
}

export function hasFormatVersion(json: unknown): json is { formatVersion: number } {
    return z.object({ formatVersion: z.number() }).safeParse(json).success;
}

/** @throws TransferError with the code `newerVersion` or `invalidSnapshot`. */
export function parseSnapshot(json: unknown): Snapshot {
    if (hasFormatVersion(json) && json.formatVersion > SNAPSHOT_FORMAT_VERSION) {
        throw new TransferError(
            'newerVersion',
            `formatVersion ${json.formatVersion} is newer than ${SNAPSHOT_FORMAT_VERSION}`,
        );
    }
    const result = snapshotSchema.safeParse(json);
    if (!result.success) {
        const [{ path, message }] = result.error.issues;
        throw new TransferError(
            'invalidSnapshot',
            `Invalid snapshot field ${path.join('.')}: ${message}`,
        );
    }
    assertIntegrity(result.data);
    return result.data;
}

export function countSnapshot({ spots, visits, media }: Snapshot): JournalCounts {
    return { spotCount: spots.length, visitCount: visits.length, mediaCount: media.length };
}

export function getMediaFileName({ localUri }: SnapshotMedia): string {
    return localUri.slice(localUri.lastIndexOf('/') + 1);
}
