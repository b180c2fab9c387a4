import { buildSpotSummary } from '../../../dev/testing/builders';
import {
    buildSpotIndex,
    EMPTY_SPOT_FILTER,
    filterSpotIndex,
    listFamilyFacets,
    sortSpotIndex,
    type SpotFilter,
    type SpotSortOrder,
} from './spotSearch';
import type { Coordinates, SpotSummary } from './types';

function indexSpots(spots: Partial<SpotSummary>[]) {
    return buildSpotIndex(spots.map((spot) => buildSpotSummary(spot)));
}

function findNames(spots: Partial<SpotSummary>[], filter: Partial<SpotFilter>) {
    return filterSpotIndex(indexSpots(spots), { ...EMPTY_SPOT_FILTER, ...filter }).map(
        (spot) => spot.name,
    );
}

function sortNames(
    spots: Partial<SpotSummary>[],
    order: SpotSortOrder,
    origin: Coordinates | null = null,
) {
    return sortSpotIndex(indexSpots(spots), order, origin).map((entry) => entry.spot.name);
}

describe('search', () => {
    test.each([
        ['zurich', 'Zürichsee'],
        ['see', 'Zürichsee'],
        ['ZÜRICH', 'Zurich Hill'],
        ['zu\u0308rich', 'Zürichsee'],
        ['weisser', 'Weißer Stein'],
        ["l'oeil", 'L’Œil du lac'],
        ['  heron ', 'Two Heron Cove'],
        ['cove two', 'Two Heron Cove'],
        ['(north', 'Ridge (north)'],
    ])('the query "%s" finds "%s"', (query, name) => {
        expect(findNames([{ name }, { name: 'Grey Tooth' }], { query })).toEqual([name]);
    });

    test('a name must contain every word of the query', () => {
        expect(
            findNames([{ name: 'Heron Cove' }, { name: 'Heron Ridge' }], { query: 'heron cove' }),
        ).toEqual(['Heron Cove']);
    });

    test('a blank query matches every spot', () => {
        expect(findNames([{ name: 'A' }, { name: 'B' }], { query: '  ' })).toEqual(['A', 'B']);
    });

    test('regular expression syntax is matched literally', () => {
        expect(findNames([{ name: 'Heron Cove' }], { query: '.*' })).toEqual([]);
    });

    test('a renamed spot is indexed under its new name', () => {
        const spot = buildSpotSummary({ name: 'Old' });
        buildSpotIndex([spot]);

        expect(buildSpotIndex([{ ...spot, name: 'Névé' }])[0].foldedName).toBe('neve');
    });
});

describe('filters', () => {
    const spots: Partial<SpotSummary>[] = [
        { name: 'Cove', activityId: 'canoeing', favourite: true },
        { name: 'Pier', activityId: 'fishing' },
        { name: 'Ridge', activityId: 'summitHike', favourite: true },
    ];

    test('a family includes all of its activities', () => {
        expect(findNames(spots, { familyId: 'lake' })).toEqual(['Cove', 'Pier']);
    });

    test('an activity excludes the rest of its family', () => {
        expect(findNames(spots, { activityId: 'fishing' })).toEqual(['Pier']);
    });

    test('favouritesOnly excludes the other spots', () => {
        expect(findNames(spots, { favouritesOnly: true })).toEqual(['Cove', 'Ridge']);
    });

    test('criteria are combined', () => {
        expect(findNames(spots, { favouritesOnly: true, query: 'i' })).toEqual(['Ridge']);
    });
});

describe('sort orders', () => {
    test('newest starts with the latest creation', () => {
        expect(
            sortNames(
                [
                    { name: 'Old', createdAt: 1 },
                    { name: 'New', createdAt: 2 },
                ],
                'newest',
            ),
        ).toEqual(['New', 'Old']);
    });

    test('lastVisit starts with the latest visit and ends with unvisited spots', () => {
        const spots = [
            { name: 'Never', lastVisitedAt: null },
            { name: 'In 1969', lastVisitedAt: -1000 },
            { name: 'Recent', lastVisitedAt: 9000 },
        ];

        expect(sortNames(spots, 'lastVisit')).toEqual(['Recent', 'In 1969', 'Never']);
    });

    test('rating puts unrated spots after a rating of 0', () => {
        const spots = [
            { name: 'Unrated', rating: null },
            { name: 'Zero', rating: 0 },
            { name: 'Five', rating: 5 },
        ];

        expect(sortNames(spots, 'rating')).toEqual(['Five', 'Zero', 'Unrated']);
    });

    test('equal keys are ordered newest first', () => {
        const spots = [
            { name: 'Old', rating: 4, createdAt: 1 },
            { name: 'New', rating: 4, createdAt: 2 },
        ];

        expect(sortNames(spots, 'rating')).toEqual(['New', 'Old']);
    });

    test('name ignores case and accents', () => {
        expect(sortNames([{ name: 'Zinal' }, { name: 'Étang' }, { name: 'alp' }], 'name')).toEqual([
            'alp',
            'Étang',
            'Zinal',
        ]);
    });

    test('nearest measures across the antimeridian', () => {
        const spots = [
            { name: 'Same side', lat: 0, lon: 178 },
            { name: 'Across', lat: 0, lon: -179.9 },
        ];

        expect(sortNames(spots, 'nearest', { lat: 0, lon: 179.9 })).toEqual([
            'Across',
            'Same side',
        ]);
    });

    test('nearest without an origin is ordered newest first', () => {
        expect(
            sortNames(
                [
                    { name: 'Old', createdAt: 1 },
                    { name: 'New', createdAt: 2 },
                ],
                'nearest',
            ),
        ).toEqual(['New', 'Old']);
    });
});

test('facets list the most frequent family first, with each used activity once', () => {
    const index = indexSpots([
        { activityId: 'summitHike' },
        { activityId: 'canoeing' },
        { activityId: 'fishing' },
        { activityId: 'canoeing' },
    ]);

    expect(listFamilyFacets(index)).toEqual([
        { familyId: 'lake', activityIds: ['canoeing', 'fishing'] },
        { familyId: 'peaks', activityIds: ['summitHike'] },
    ]);
});
