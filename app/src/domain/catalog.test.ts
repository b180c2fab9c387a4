import { catalog as de } from '../locales/de/catalog';
import { catalog as en } from '../locales/en/catalog';
import { catalog as fr } from '../locales/fr/catalog';
import { catalog as it } from '../locales/it/catalog';
import { ACTIVITIES, ACTIVITY_IDS, FAMILIES, getActivity, getFamily } from './catalog';

test('the catalog has one family per world theme', () => {
    expect(FAMILIES.map((family) => family.worldTheme)).toEqual([
        'forest',
        'lake',
        'peaks',
        'cave',
        'sky',
        'snow',
        'water',
        'heritage',
        'meadow',
    ]);
});

test('the catalog has 71 activities with distinct ids', () => {
    expect([ACTIVITIES.length, new Set(ACTIVITY_IDS).size]).toEqual([71, 71]);
});

test.each(FAMILIES)('the family $id has at least six activities', ({ id }) => {
    expect(ACTIVITIES.filter((activity) => activity.familyId === id).length).toBeGreaterThanOrEqual(
        6,
    );
});

test('every season consists of distinct months from 1 to 12', () => {
    const invalidActivities = ACTIVITIES.filter(({ seasonMonths }) => {
        const validMonths = new Set(seasonMonths.filter((month) => month >= 1 && month <= 12));
        return validMonths.size === 0 || validMonths.size !== seasonMonths.length;
    });
    expect(invalidActivities).toEqual([]);
});

test('getActivity returns the row of an id', () => {
    expect(getActivity('snowshoeing')).toEqual({
        id: 'snowshoeing',
        familyId: 'snow',
        nameKey: 'catalog.activities.snowshoeing',
        seasonMonths: [12, 1, 2, 3],
        icon: 'snowshoeing',
    });
});

test('getFamily returns the row of an id', () => {
    expect(getFamily('lake')).toEqual({
        id: 'lake',
        nameKey: 'catalog.families.lake',
        worldTheme: 'lake',
        icon: 'waves',
    });
});

test.each(Object.entries({ en, fr, de, it }))(
    '%s has a distinct name for each activity',
    (_language, catalog) => {
        const names = ACTIVITY_IDS.map((id) => catalog.activities[id]).filter(Boolean);
        expect(new Set(names).size).toBe(71);
    },
);
