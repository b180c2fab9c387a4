import { getActivity, getFamily, type ActivityId, type FamilyId } from '../catalog';
import type { Spot, WorldTier } from '../types';
import { createIsland } from './island';
import { getLandmarkId, getPreferredSurface } from './landmarks';
import { MAX_SLOT_COUNT, getCentroid, getIslandSlots, getViewDistance, rankSlots } from './slots';
import type { Slot, Surface, WorldSlot } from './types';

export type WorldSpot = Pick<Spot, 'id' | 'activityId'>;

export function getRegion(activityId: ActivityId): FamilyId {
    return getFamily(getActivity(activityId).familyId).worldTheme;
}

/**
 * Lists the slots that a landmark may take, best first: its preferred surface in `regionSlots`,
 * then every land or water slot by distance from that region.
 */
function listCandidates(
    slots: readonly Slot[],
    regionSlots: readonly Slot[],
    surface: Surface,
): Slot[] {
    const isOnGround = (slot: Slot): boolean => slot.surface === 'land' || slot.surface === 'water';
    const preferred = regionSlots.filter((slot) => slot.surface === surface);
    const centroid = getCentroid(regionSlots.filter(isOnGround));
    const nearest = slots
        .filter(isOnGround)
        .map((slot) => ({ slot, distance: getViewDistance(slot, centroid) }))
        .sort((first, second) => first.distance - second.distance)
        .map(({ slot }) => slot);
    return [...(preferred.every(isOnGround) ? rankSlots(preferred) : preferred), ...nearest];
}

/** Returns a function that takes the best free slot for an activity, or null if none is left. */
function createSlotAllocator(
    tier: WorldTier,
    takenIndexes: Set<number>,
): (activityId: ActivityId) => number | null {
    const slots = getIslandSlots(createIsland(tier));
    const candidatesByKey = new Map<string, Slot[]>();
    let rockIndex = slots.length;

    function getCandidates(region: FamilyId, surface: Surface): Slot[] {
        const key = `${region}/${surface}`;
        // The first tier is a single region that every family shares.
        const isInRegion = (slot: Slot): boolean => tier === 1 || slot.region === region;
        const candidates =
            candidatesByKey.get(key) ?? listCandidates(slots, slots.filter(isInRegion), surface);
        candidatesByKey.set(key, candidates);
        return candidates;
    }

    return (activityId) => {
        const surface = getPreferredSurface(getLandmarkId(activityId));
        const candidates = getCandidates(getRegion(activityId), surface);
        while (candidates.length > 0 && takenIndexes.has(candidates[0].index)) {
            candidates.shift();
        }
        while (takenIndexes.has(rockIndex)) {
            rockIndex += 1;
        }
        const slotIndex = candidates[0]?.index ?? rockIndex;
        if (slotIndex >= MAX_SLOT_COUNT) {
            return null;
        }
        takenIndexes.add(slotIndex);
        return slotIndex;
    };
}

/**
 * Gives each of `spots` (oldest first) a slot of `tier`. A spot keeps its entry of `storedSlots`,
 * so that adding or deleting another spot never moves its landmark.
 */
export function assignSlots(
    tier: WorldTier,
    spots: readonly WorldSpot[],
    storedSlots: readonly WorldSlot[],
): WorldSlot[] {
    const storedSlotBySpotId = new Map(storedSlots.map((slot) => [slot.spotId, slot]));
    const allocateSlot = createSlotAllocator(
        tier,
        new Set(storedSlots.map((slot) => slot.slotIndex)),
    );

    return spots.flatMap(({ id: spotId, activityId }) => {
        const storedSlot = storedSlotBySpotId.get(spotId);
        if (storedSlot) {
            return [storedSlot];
        }
        const slotIndex = allocateSlot(activityId);
        return slotIndex === null ? [] : [{ spotId, tier, slotIndex, activityId }];
    });
}
