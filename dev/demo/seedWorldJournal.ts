import { subDays } from 'date-fns';

import { toLocalDate } from '../../app/src/domain/dates';
import type { Spot, Visit } from '../../app/src/domain/types';
import type { ServiceContext } from '../../app/src/services/context';
import { applyRewards } from '../../app/src/services/reward.service';
import { insertSpots } from '../../app/src/storage/spot.repository';
import { insertVisits } from '../../app/src/storage/visit.repository';
import { createWorldSpots } from './worldSpots';

const DESCRIPTION_PATTERN = /^([1-9]\d*), ?(\d+)(?:, ?(\w+))?$/;

/**
 * Fills an empty journal with generated spots and visits, to show the World at any tier.
 * `description` is "spotCount,visitDayCount" with an optional family, such as "30,0,lake".
 */
export async function seedWorldJournal(
    context: ServiceContext,
    description: string,
): Promise<void> {
    const match = DESCRIPTION_PATTERN.exec(description);
    if (!match) {
        throw new Error(`description "${description}" is not spotCount,visitDayCount[,familyId]`);
    }
    const [, spotCount, visitDayCount, familyId] = match;
    const now = context.clock.now();
    const firstCreatedAt = subDays(now, Number(visitDayCount) + 1).getTime();

    const spots = createWorldSpots(Number(spotCount), familyId).map(
        ({ activityId }, index): Spot => ({
            id: context.idGenerator.createId(),
            name: `Spot ${index + 1}`,
            activityId,
            lat: 46.6 + Math.sin(index) * 0.3,
            lon: 8.2 + Math.cos(index * 1.7) * 0.6,
            accuracyM: null,
            rating: null,
            favourite: false,
            note: null,
            createdAt: firstCreatedAt + index,
            updatedAt: firstCreatedAt + index,
            coverMediaId: null,
            source: 'manual',
            photoXpAwarded: 0,
        }),
    );
    const visits = Array.from({ length: Number(visitDayCount) }, (_, index): Visit => {
        const visitedAt = subDays(now, index + 1).getTime();
        return {
            id: context.idGenerator.createId(),
            spotId: spots[index % spots.length].id,
            visitedAt,
            localDate: toLocalDate(visitedAt),
            note: null,
            xpAwarded: 0,
            photoXpAwarded: 0,
        };
    });

    await context.database.runTransaction(async (transaction) => {
        await insertSpots(transaction, spots);
        await insertVisits(transaction, visits);
        await applyRewards(transaction, context, 0);
    });
}
