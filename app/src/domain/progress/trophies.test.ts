import { createI18n } from '../../locales/i18n';
import { LANGUAGES } from '../settings';
import { isUnlocked, selectPreviewTrophies, TROPHIES } from './trophies';

test('there are 119 trophies with distinct ids', () => {
    expect(TROPHIES).toHaveLength(119);
    expect(new Set(TROPHIES.map(({ id }) => id)).size).toBe(119);
});

test('the trophies use 33 rules', () => {
    expect(new Set(TROPHIES.map(({ ruleKey }) => ruleKey)).size).toBe(33);
});

test('each trophy has its own icon', () => {
    expect(new Set(TROPHIES.map(({ icon }) => icon)).size).toBe(119);
});

test.each([
    [1, [true, false, false, false]],
    [50, [true, true, false, false]],
    [118, [true, true, true, false]],
])(
    'with %i unlocked trophies, a preview of four has the unlock states %j',
    (unlockedCount, expected) => {
        const statuses = TROPHIES.map((trophy, index) => ({
            ...trophy,
            progress: 0,
            unlockedAt: index < unlockedCount ? 1000 : null,
            requiresPremium: false,
        }));
        expect(selectPreviewTrophies(statuses, 4).map(isUnlocked)).toEqual(expected);
    },
);

describe.each(LANGUAGES)('in language %s', (language) => {
    const { t } = createI18n(language);

    test('each trophy has its own name', () => {
        expect(new Set(TROPHIES.map(({ id }) => t(`trophies.names.${id}`))).size).toBe(119);
    });

    test('each trophy has its own description', () => {
        const descriptions = TROPHIES.map(({ ruleKey, threshold }) =>
            t(`trophies.descriptions.${ruleKey}`, { count: threshold }),
        );
        expect(new Set(descriptions).size).toBe(119);
    });
});
