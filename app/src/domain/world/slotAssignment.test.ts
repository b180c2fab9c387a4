import fc from 'fast-check';

import { createWorldSpots } from '../../../../dev/demo/worldSpots';
import { ACTIVITY_IDS, type ActivityId } from '../catalog';
import { WORLD_TIERS, type WorldTier } from '../types';
import { createIsland } from './island';
import { assignSlots } from './slotAssignment';
import { getIslandSlots, getSlot } from './slots';

function toSpots(activityIds: ActivityId[]) {
    return activityIds.map((activityId, index) => ({ id: `spot-${index}`, activityId }));
}

function getAssignedSlots(tier: WorldTier, activityIds: ActivityId[]) {
    const island = createIsland(tier);
    return assignSlots(tier, toSpots(activityIds), []).map(({ slotIndex }) =>
        getSlot(island, getIslandSlots(island), slotIndex),
    );
}

const anyTier = fc.constantFrom(...WORLD_TIERS);
const anySpots = fc
    .array(fc.constantFrom(...ACTIVITY_IDS), { minLength: 2, maxLength: 120, size: 'max' })
    .map(toSpots);
const RUN_OPTIONS = { seed: 6, numRuns: 40 };

test.each([
    ['castle', 'heritage', 'land'],
    ['sailing', 'lake', 'water'],
    ['rafting', 'water', 'water'],
    ['ballooning', 'sky', 'air'],
    ['stargazing', 'sky', 'land'],
    ['summitHike', 'peaks', 'summit'],
] as const)('a %s spot takes a slot of region %s on surface %s', (activityId, region, surface) => {
    expect(getAssignedSlots(4, [activityId])).toMatchObject([{ region, surface }]);
});

test('a full region overflows onto the rest of the island, not into the air', () => {
    const surfaces = getAssignedSlots(3, Array(30).fill('castle')).map(({ surface }) => surface);

    expect(new Set(surfaces)).toEqual(new Set(['land', 'water']));
});

test('30 lake spots fill the 11 slots of the first tier and 19 floating rocks', () => {
    const slots = getAssignedSlots(1, Array(30).fill('sailing'));

    expect(slots.filter(({ surface }) => surface === 'rock')).toHaveLength(19);
});

test('every spot gets a slot of its own', () => {
    fc.assert(
        fc.property(anyTier, anySpots, (tier, spots) => {
            const slotIndexes = assignSlots(tier, spots, []).map(({ slotIndex }) => slotIndex);

            expect(new Set(slotIndexes).size).toBe(spots.length);
        }),
        RUN_OPTIONS,
    );
});

test('assigning in two steps gives the same slots as assigning at once', () => {
    fc.assert(
        fc.property(anyTier, anySpots, (tier, spots) => {
            const storedSlots = assignSlots(tier, spots.slice(0, spots.length / 2), []);

            expect(assignSlots(tier, spots, storedSlots)).toEqual(assignSlots(tier, spots, []));
        }),
        RUN_OPTIONS,
    );
});

test('the oldest 1,200 spots get a slot', () => {
    const slots = assignSlots(6, createWorldSpots(5000), []);

    expect([slots.length, slots.at(-1)?.spotId]).toEqual([1200, 'spot-1200']);
});
