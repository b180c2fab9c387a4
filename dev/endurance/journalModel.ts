/** A plain description of the journal, against which the real one is compared. */
import { getThumbnailPath } from '../../app/src/domain/mediaPaths';
import { loadProgress } from '../../app/src/services/progress.service';
import { createSnapshot } from '../../app/src/services/snapshot.service';
import { loadSpotSummaries } from '../../app/src/services/spot.service';
import { loadWorld } from '../../app/src/services/world.service';
import type { TestContext } from '../testing/createTestContext';

export interface PhotoGroup {
    photoCount: number;
    /** The highest `photoCount` so far, which has already been paid for. */
    paidPhotoCount: number;
}

interface ModelVisit extends PhotoGroup {
    /** Unique, so that it identifies the visit. */
    note: string | null;
    localDate: string;
}

export interface ModelSpot extends PhotoGroup {
    name: string;
    visits: ModelVisit[];
}

interface ModelJournal {
    spotsById: Record<string, ModelSpot>;
    /** XP from spots, visits and photos, without challenges. */
    actionXp: number;
}

export interface Model {
    journal: ModelJournal;
    archivedJournal: ModelJournal | null;
    backedUpJournal: ModelJournal | null;
    isPremium: boolean;
    /** Makes names and positions unique. */
    stepIndex: number;
}

const CHALLENGE_XP = { week: 50, month: 150, season: 300 };

export function createModel(): Model {
    return {
        journal: { spotsById: {}, actionXp: 0 },
        archivedJournal: null,
        backedUpJournal: null,
        isPremium: false,
        stepIndex: 0,
    };
}

export function buildModelSpot(name: string, visits: ModelVisit[] = []): ModelSpot {
    return { name, visits, photoCount: 0, paidPhotoCount: 0 };
}

export function buildModelVisit(note: string | null, localDate: string): ModelVisit {
    return { note, localDate, photoCount: 0, paidPhotoCount: 0 };
}

export function hasCapacity(model: Model, addedCount: number): boolean {
    return model.isPremium || Object.keys(model.journal.spotsById).length + addedCount <= 30;
}

function sumValues(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** Returns what `observeJournal` must return. */
export function predictObservation({ spotsById, actionXp }: ModelJournal): object {
    const spots = Object.entries(spotsById).map(([id, { name, photoCount, visits }]) => [
        id,
        {
            name,
            visitCount: visits.length,
            mediaCount: photoCount + sumValues(visits.map((visit) => visit.photoCount)),
            lastVisitDate:
                visits
                    .map((visit) => visit.localDate)
                    .sort()
                    .at(-1) ?? null,
        },
    ]);
    const allVisits = Object.values(spotsById).flatMap((spot) => spot.visits);
    return {
        spots: Object.fromEntries(spots),
        actionXp,
        visitDates: [...new Set(allVisits.map((visit) => visit.localDate))].sort(),
        worldSpotIds: Object.keys(spotsById).sort(),
        orphanRows: [],
        orphanPaths: [],
        missingPaths: [],
    };
}

export async function observeJournal(context: TestContext): Promise<object> {
    const summaries = await loadSpotSummaries(context);
    const { challenges, media } = await createSnapshot(context);
    const { xp, visitDates } = await loadProgress(context);
    const { slots } = await loadWorld(context);
    const completedChallenges = challenges.filter(({ completedAt }) => completedAt !== null);
    const referencedPaths = media.flatMap((item) => [item.localUri, getThumbnailPath(item.id)]);
    const storedPaths = context.documents.listPaths();
    return {
        spots: Object.fromEntries(
            summaries.map(({ id, name, visitCount, mediaCount, lastVisitDate }) => [
                id,
                { name, visitCount, mediaCount, lastVisitDate },
            ]),
        ),
        actionXp: xp - sumValues(completedChallenges.map(({ period }) => CHALLENGE_XP[period])),
        visitDates,
        worldSpotIds: slots.map((slot) => slot.spotId).sort(),
        orphanRows: await context.database.runTransaction((transaction) =>
            transaction.queryRows('PRAGMA foreign_key_check'),
        ),
        orphanPaths: storedPaths.filter((path) => !referencedPaths.includes(path)),
        missingPaths: referencedPaths.filter((path) => !storedPaths.includes(path)),
    };
}
