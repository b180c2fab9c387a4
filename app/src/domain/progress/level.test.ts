import { calculateLevel, calculateLevelProgress } from './level';

test.each([
    [0, 1],
    [49, 1],
    [50, 2],
    [199, 2],
    [200, 3],
    [2870, 8],
])('%i XP is level %i', (xp, expected) => {
    expect(calculateLevel(xp)).toBe(expected);
});

test('reports the progress within the current level', () => {
    expect(calculateLevelProgress(2870)).toEqual({ remainingXp: 330, fraction: 0.56 });
});
