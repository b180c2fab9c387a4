import { WORLD_TIERS } from '../types';
import { createIsland } from './island';
import { getIslandSlots, getSlot, getViewDistance } from './slots';

test('each tier keeps the slot count that stored slot indexes rely on', () => {
    expect(WORLD_TIERS.map((tier) => getIslandSlots(createIsland(tier)).length)).toEqual([
        11, 42, 59, 102, 139, 227,
    ]);
});

test.each([2, 3, 4, 5, 6] as const)('tier %i has land slots in all nine regions', (tier) => {
    const landSlots = getIslandSlots(createIsland(tier)).filter(
        ({ surface }) => surface === 'land',
    );

    expect(new Set(landSlots.map(({ region }) => region)).size).toBe(9);
});

test.each(WORLD_TIERS)('the floating rocks of tier %i do not overlap', (tier) => {
    const island = createIsland(tier);
    const slots = getIslandSlots(island);
    const rocks = Array.from({ length: 400 }, (_, index) =>
        getSlot(island, slots, slots.length + index),
    );

    const gaps = rocks.map((rock, index) =>
        Math.min(...rocks.slice(0, index).map((other) => getViewDistance(rock, other))),
    );

    expect(Math.min(...gaps)).toBeGreaterThan(0.86);
});
