import { calculateTierProgress, calculateWorldTier } from './worldTier';

test.each([
    [2, 5],
    [3, 15],
    [4, 40],
    [5, 80],
    [6, 150],
])('tier %i starts at %i visit days', (tier, visitDayCount) => {
    expect([calculateWorldTier(visitDayCount - 1), calculateWorldTier(visitDayCount)]).toEqual([
        tier - 1,
        tier,
    ]);
});

test('reports the progress to the next tier', () => {
    expect(calculateTierProgress(62, true)).toEqual({
        tier: 4,
        earnedTier: 4,
        visitDayCount: 62,
        nextTier: 5,
        nextTierVisitDayCount: 80,
        fraction: 0.55,
        isNextTierLocked: false,
    });
});

test('the free tier stops at tier 3 and keeps the earned tier', () => {
    expect(calculateTierProgress(90, false)).toMatchObject({
        tier: 3,
        earnedTier: 5,
        nextTier: 4,
        fraction: 1,
        isNextTierLocked: true,
    });
});

test('tier 6 has no next tier', () => {
    expect(calculateTierProgress(400, true)).toMatchObject({
        tier: 6,
        nextTier: null,
        fraction: 1,
    });
});
