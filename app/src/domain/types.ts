/**
 * Entities of the journal. Instants are epoch milliseconds and absent values are `null`.
 * Bundled entities (activity, family, trophy, map layer) are declared beside their catalogs.
 */
import type { ActivityId } from './catalog';

/** A calendar date as `YYYY-MM-DD`, in the time zone in which it was recorded. */
export type LocalDate = string;

export interface Coordinates {
    lat: number;
    lon: number;
}

export const SPOT_SOURCES = ['manual', 'here', 'photo', 'import'] as const;
export type SpotSource = (typeof SPOT_SOURCES)[number];

export interface Spot extends Coordinates {
    id: string;
    name: string;
    activityId: ActivityId;
    accuracyM: number | null;
    rating: number | null;
    favourite: boolean;
    note: string | null;
    createdAt: number;
    updatedAt: number;
    coverMediaId: string | null;
    source: SpotSource;
    /** XP already paid for the photos that belong to no visit. */
    photoXpAwarded: number;
}

/** The fields of a spot that lists, the map and the World display. */
export interface SpotSummary extends Pick<
    Spot,
    'id' | 'name' | 'activityId' | 'lat' | 'lon' | 'rating' | 'favourite' | 'createdAt'
> {
    /** The chosen cover, else the first media item. */
    coverMediaId: string | null;
    mediaCount: number;
    visitCount: number;
    lastVisitedAt: number | null;
    lastVisitDate: LocalDate | null;
}

export interface Visit {
    id: string;
    spotId: string;
    visitedAt: number;
    localDate: LocalDate;
    note: string | null;
    /** All XP paid for the visit, `photoXpAwarded` included. */
    xpAwarded: number;
    photoXpAwarded: number;
}

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** An immutable file in the app's storage. A form holds these until it is saved. */
export interface MediaFile {
    id: string;
    kind: MediaKind;
    /** Path relative to the documents directory, whose absolute path changes on iOS updates. */
    localUri: string;
    assetId: string | null;
    takenAt: number | null;
    durationS: number | null;
    byteCount: number;
    md5: string;
}

export interface Media extends MediaFile {
    spotId: string;
    visitId: string | null;
    backedUp: boolean;
    /** Position among the media of the same visit, or among the spot's own media. */
    sortIndex: number;
}

export interface SpotDetail {
    spot: Spot;
    /** Newest first. */
    visits: Visit[];
    /** The spot's own media, then the media of its visits from newest to oldest. */
    media: Media[];
}

export const SUGGESTION_STATUSES = ['new', 'accepted', 'dismissed'] as const;
export type SuggestionStatus = (typeof SUGGESTION_STATUSES)[number];

export interface Suggestion {
    id: string;
    centroidLat: number;
    centroidLon: number;
    assetIds: string[];
    firstAt: number;
    lastAt: number;
    status: SuggestionStatus;
}

export interface TrophyUnlock {
    trophyId: string;
    unlockedAt: number;
}

export const CHALLENGE_PERIODS = ['week', 'month', 'season'] as const;
export type ChallengePeriod = (typeof CHALLENGE_PERIODS)[number];

export interface Challenge {
    id: string;
    period: ChallengePeriod;
    periodStart: LocalDate;
    ruleKey: string;
    target: number;
    progress: number;
    completedAt: number | null;
}

export const WORLD_TIERS = [1, 2, 3, 4, 5, 6] as const;
export type WorldTier = (typeof WORLD_TIERS)[number];

/** Only `xp` is stored. The other fields are derived from it and from the visits. */
export interface Progress {
    xp: number;
    level: number;
    streakWeeks: number;
    /** ISO week as `YYYY-Www`. */
    lastOutdoorWeek: string | null;
    worldTier: WorldTier;
}

export const MEMORY_KINDS = ['anniversary', 'seasonal', 'neglected'] as const;
export type MemoryKind = (typeof MEMORY_KINDS)[number];

export interface Memory {
    id: string;
    kind: MemoryKind;
    spotId: string | null;
    activityId: ActivityId | null;
    date: LocalDate;
    seen: boolean;
}

export interface Entitlement {
    premium: boolean;
    expiresAt: number | null;
}
