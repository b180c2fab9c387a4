import {
    canJoinChallenge,
    canSeeMemory,
    canUnlockTrophy,
    getRemainingSpotCount,
    getVisibleWorldTier,
    isPremiumActive,
} from './premium';
import { CHALLENGE_PERIODS, MEMORY_KINDS } from './types';

it.each([
    [999, true],
    [1000, false],
])('at instant %i an entitlement that expires at 1000 is active: %s', (now, expected) => {
    expect(isPremiumActive({ premium: true, premiumExpiresAt: 1000 }, now)).toBe(expected);
});

describe('the free tier', () => {
    it.each([
        [10, 20],
        [30, 0],
        [45, 0],
    ])('with %i spots allows %i more', (spotCount, expected) => {
        expect(getRemainingSpotCount(spotCount, false)).toBe(expected);
    });

    it('caps the World at tier 3', () => {
        expect(getVisibleWorldTier(5, false)).toBe(3);
    });

    it('has only anniversaries', () => {
        expect(MEMORY_KINDS.filter((kind) => canSeeMemory(kind, false))).toEqual(['anniversary']);
    });

    it('has only weekly challenges', () => {
        expect(CHALLENGE_PERIODS.filter((period) => canJoinChallenge(period, false))).toEqual([
            'week',
        ]);
    });

    it('unlocks no legendary trophy', () => {
        expect(canUnlockTrophy({ tier: 'legendary' }, false)).toBe(false);
    });
});
