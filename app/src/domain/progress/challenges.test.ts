import { addDays, getMonth } from '../calendar';
import { CHALLENGE_PERIODS } from '../types';
import { CHALLENGE_TEMPLATES, resolveChallenge, selectChallenge } from './challenges';

const MONDAYS = Array.from({ length: 52 * 8 }, (_, index) => addDays('2026-01-05', index * 7));

describe.each(CHALLENGE_PERIODS)('%s challenges', (period) => {
    const challenges = MONDAYS.map((date) => selectChallenge(period, date, 'north')).filter(
        (challenge, index, all) => challenge.id !== all[index - 1]?.id,
    );

    test('every template is selected within eight years', () => {
        expect(new Set(challenges.map(({ ruleKey }) => ruleKey))).toEqual(
            new Set(CHALLENGE_TEMPLATES[period].map(({ ruleKey }) => ruleKey)),
        );
    });

    test('consecutive periods have different rules', () => {
        expect(
            challenges.filter(({ ruleKey }, index) => ruleKey === challenges[index - 1]?.ruleKey),
        ).toEqual([]);
    });
});

test('there are 25 templates', () => {
    expect(Object.values(CHALLENGE_TEMPLATES).flat()).toHaveLength(25);
});

test('week 53 has one challenge in both calendar years', () => {
    expect(selectChallenge('week', '2027-01-03', 'north')).toEqual(
        selectChallenge('week', '2026-12-28', 'north'),
    );
});

test.each([
    ['north', 12],
    ['south', 6],
] as const)(
    'in the %s, the snow challenge starts only in month %i',
    (hemisphere, expectedMonth) => {
        const startMonths = MONDAYS.map((date) => selectChallenge('season', date, hemisphere))
            .filter(({ ruleKey }) => ruleKey === 'snowVisitCount')
            .map(({ periodStart }) => getMonth(periodStart));
        expect(new Set(startMonths)).toEqual(new Set([expectedMonth]));
    },
);

describe('resolveChallenge', () => {
    const selected = selectChallenge('month', '2026-10-17', 'north');

    test('keeps a stored rule that has progress', () => {
        const stored = { ...selected, ruleKey: 'meadowVisitCount', progress: 1 };
        expect(resolveChallenge(selected, stored).ruleKey).toBe('meadowVisitCount');
    });

    test('replaces a stored rule that has no progress', () => {
        expect(resolveChallenge(selected, { ...selected, ruleKey: 'meadowVisitCount' })).toEqual(
            selected,
        );
    });

    test('keeps a period completed when its stored rule is unknown', () => {
        const stored = { ...selected, ruleKey: 'unknownRule', progress: 3, completedAt: 1000 };
        expect(resolveChallenge(selected, stored)).toEqual({ ...selected, completedAt: 1000 });
    });
});
