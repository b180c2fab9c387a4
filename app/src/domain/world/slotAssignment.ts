import { getActivity, getFamily, type ActivityId, type FamilyId } from '../catalog';
import type { Spot, WorldTier } from '../types';
import { createIsland, findMinimum } from './island';
import { getLandmarkId, getPreferredSurface } from './landmarks';
import { MAX_SLOT_COUNT, getCentroid, getIslandSlots, getViewDistance, isOnGround } from './slots';
import type { Point, Slot, Surface, WorldSlot } from './types';

export type WorldSpot = Pick<Spot, 'id' | 'activityId'>;

interface FreeSlot {
    slot: Slot;
    /** The distance on screen, in cells, to the nearest taken slot. */
    clearance: number;
}

const MAX_CLEARANCE = 1.6;
const CLEARANCE_WEIGHT = 3;

/** How many cells farther a boat goes to reach water, or a building to reach land. */
const SURFACE_MISMATCH_PENALTY = 2.5;

export function getRegion(activityId: ActivityId): FamilyId {
    return getFamily(getActivity(activityId).familyId).worldTheme;
}

/** The first tier is a single region that every family shares. */
function isInRegion(tier: WorldTier, slot: Slot, region: FamilyId): boolean {
    return tier === 1 || slot.region === region;
}

/** Hands out the free slots of one tier. */
class SlotAllocator {
    private readonly slots: Slot[];
    private readonly takenIndexes = new Set<number>();
    private readonly regionCenters = new Map<FamilyId, Point>();
    private freeSlots: FreeSlot[];
    private rockIndex: number;

    constructor(private readonly tier: WorldTier) {
        this.slots = getIslandSlots(createIsland(tier));
        this.freeSlots = this.slots.map((slot) => ({ slot, clearance: MAX_CLEARANCE }));
        this.rockIndex = this.slots.length;
    }

    reserveSlot(slotIndex: number): void {
        this.takenIndexes.add(slotIndex);
        if (slotIndex >= this.slots.length) {
            return;
        }
        const takenSlot = this.slots[slotIndex];
        this.freeSlots = this.freeSlots.filter(({ slot }) => slot !== takenSlot);
        for (const freeSlot of this.freeSlots) {
            if (Math.abs(freeSlot.slot.x - takenSlot.x) < freeSlot.clearance) {
                const distance = getViewDistance(freeSlot.slot, takenSlot);
                freeSlot.clearance = Math.min(freeSlot.clearance, distance);
            }
        }
    }

    /** Returns the best free slot on the island, else the first free floating rock. */
    findSlotIndex(activityId: ActivityId): number {
        while (this.takenIndexes.has(this.rockIndex)) {
            this.rockIndex += 1;
        }
        const surface = getPreferredSurface(getLandmarkId(activityId));
        return this.findIslandSlot(getRegion(activityId), surface)?.slot.index ?? this.rockIndex;
    }

    /** Prefers an uncrowded slot near the middle of `region`, then the nearest one outside it. */
    private findIslandSlot(region: FamilyId, surface: Surface): FreeSlot | undefined {
        const preferred = this.freeSlots.filter(
            ({ slot }) => slot.surface === surface && isInRegion(this.tier, slot, region),
        );
        if (preferred.length > 0 && !isOnGround(preferred[0].slot)) {
            return preferred[0];
        }
        const center = this.getRegionCenter(region);
        const candidates =
            preferred.length > 0
                ? preferred
                : this.freeSlots.filter(({ slot }) => isOnGround(slot));
        const groundSurface = surface === 'water' ? 'water' : 'land';
        const clearanceWeight = preferred.length > 0 ? CLEARANCE_WEIGHT : 1;
        return findMinimum(
            candidates,
            ({ slot, clearance }) =>
                getViewDistance(slot, center) -
                clearance * clearanceWeight +
                (slot.surface === groundSurface ? 0 : SURFACE_MISMATCH_PENALTY),
        );
    }

    private getRegionCenter(region: FamilyId): Point {
        const center =
            this.regionCenters.get(region) ??
            getCentroid(
                this.slots.filter(
                    (slot) => isOnGround(slot) && isInRegion(this.tier, slot, region),
                ),
            );
        this.regionCenters.set(region, center);
        return center;
    }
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
    const allocator = new SlotAllocator(tier);
    storedSlots.forEach(({ slotIndex }) => allocator.reserveSlot(slotIndex));

    return spots.flatMap(({ id: spotId, activityId }) => {
        const storedSlot = storedSlotBySpotId.get(spotId);
        if (storedSlot) {
            return [storedSlot];
        }
        const slotIndex = allocator.findSlotIndex(activityId);
        if (slotIndex >= MAX_SLOT_COUNT) {
            return [];
        }
        allocator.reserveSlot(slotIndex);
        return [{ spotId, tier, slotIndex, activityId }];
    });
}
