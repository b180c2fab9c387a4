/** Writes journal rows directly, without the rewards that the services would apply. */
import type { Media, Spot, Visit } from '../../app/src/domain/types';
import { insertMedia } from '../../app/src/storage/media.repository';
import { insertSpots } from '../../app/src/storage/spot.repository';
import { insertVisits } from '../../app/src/storage/visit.repository';
import { buildSpot, buildVisit } from './builders';
import type { TestContext } from './createTestContext';

export interface SpotFixture extends Partial<Spot> {
    visits?: Partial<Visit>[];
    media?: Partial<Media>[];
}

function buildMedia(overrides: Partial<Media> & Pick<Media, 'id' | 'spotId'>): Media {
    return {
        kind: 'photo',
        localUri: `media/${overrides.id}.jpg`,
        assetId: null,
        takenAt: null,
        durationS: null,
        byteCount: 0,
        md5: 'd41d8cd98f00b204e9800998ecf8427e',
        visitId: null,
        backedUp: false,
        sortIndex: 0,
        ...overrides,
    };
}

export function insertFixtures(
    { database, idGenerator }: TestContext,
    fixtures: readonly SpotFixture[],
): Promise<void> {
    return database.runTransaction(async (transaction) => {
        for (const { visits = [], media = [], ...fields } of fixtures) {
            const spot = buildSpot({ id: idGenerator.createId(), ...fields });
            await insertSpots(transaction, [spot]);
            await insertVisits(
                transaction,
                visits.map((visit) =>
                    buildVisit({ id: idGenerator.createId(), spotId: spot.id, ...visit }),
                ),
            );
            await insertMedia(
                transaction,
                media.map((item) =>
                    buildMedia({ id: idGenerator.createId(), spotId: spot.id, ...item }),
                ),
            );
        }
    });
}
