import { calculateTierProgress, type TierProgress } from '../domain/progress/worldTier';
import { assignSlots } from '../domain/world/slotAssignment';
import type { WorldSlot } from '../domain/world/types';
import { listVisitDates } from '../storage/progress.repository';
import {
    deleteOutdatedSlots,
    insertWorldSlots,
    listTierSlots,
    listWorldSpots,
} from '../storage/world.repository';
import { hasPremium, type ServiceContext } from './context';

export interface World {
    tierProgress: TierProgress;
    /** The slots of the visible tier, oldest spot first. */
    slots: WorldSlot[];
}

/** Reads the visible tier, and stores a slot for each spot that has none in that tier yet. */
export function loadWorld(context: ServiceContext): Promise<World> {
    return context.database.runTransaction(async (transaction) => {
        const visitDates = await listVisitDates(transaction);
        const tierProgress = calculateTierProgress(visitDates.length, hasPremium(context));
        const { tier } = tierProgress;

        await deleteOutdatedSlots(transaction, tier);
        const storedSlots = await listTierSlots(transaction, tier);
        const slots = assignSlots(tier, await listWorldSpots(transaction), storedSlots);
        const storedSpotIds = new Set(storedSlots.map(({ spotId }) => spotId));
        await insertWorldSlots(
            transaction,
            slots.filter(({ spotId }) => !storedSpotIds.has(spotId)),
        );
        return { tierProgress, slots };
    });
}
