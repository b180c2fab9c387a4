import { buildSpot } from '../../../dev/testing/builders';
import {
    conflictsWithDraft,
    createNewSpotValues,
    createSavedSpotValues,
    createSpotPosition,
    spotFormSchema,
    type SpotFormValues,
} from './spotForm';

const FIX = createSpotPosition({ lat: 46.6021349, lon: 8.2290051 }, 'device', 8);

function buildValues(overrides: Partial<SpotFormValues> = {}): SpotFormValues {
    return {
        ...createNewSpotValues(FIX),
        name: 'Hollin Veil Falls',
        activityId: 'waterfall',
        ...overrides,
    };
}

function listErrors(values: SpotFormValues) {
    const issues = spotFormSchema.safeParse(values).error?.issues ?? [];
    return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('spotFormSchema', () => {
    test('reports every missing field of an empty form at once', () => {
        expect(listErrors(createNewSpotValues(null))).toEqual([
            'name: nameRequired',
            'activityId: activityRequired',
            'position: empty',
        ]);
    });

    test.each([
        [{ name: '   ' }, 'name: nameRequired'],
        [{ name: 'x'.repeat(81) }, 'name: nameTooLong'],
        [{ note: 'x'.repeat(2001) }, 'note: noteTooLong'],
        [{ position: { text: '91, 8', prefill: FIX } }, 'position: latitudeRange'],
    ])('reports invalid value %# at its field', (overrides, expectedError) => {
        expect(listErrors(buildValues(overrides))).toEqual([expectedError]);
    });

    test('keeps the precision and accuracy of an unchanged fix', () => {
        expect(spotFormSchema.parse(buildValues())).toMatchObject({
            lat: 46.6021349,
            lon: 8.2290051,
            accuracyM: 8,
            source: 'here',
        });
    });

    test('drops the accuracy of a fix that the user typed over', () => {
        const values = buildValues({ position: { text: '46,5 8,25', prefill: FIX } });
        expect(spotFormSchema.parse(values)).toMatchObject({
            lat: 46.5,
            lon: 8.25,
            accuracyM: null,
            source: 'manual',
        });
    });

    test('does not move a saved spot whose coordinates were not edited', () => {
        const spot = buildSpot({ lat: 45.772163216, lon: 14.357652292, accuracyM: 140 });
        const values = createSavedSpotValues({ spot, visits: [], media: [] });
        expect(spotFormSchema.parse(values)).toMatchObject({
            lat: 45.772163216,
            lon: 14.357652292,
            accuracyM: 140,
        });
    });
});

describe('conflictsWithDraft', () => {
    test.each([
        ['a new position', { position: FIX }, true],
        ['another suggestion', { suggestionId: 'suggestion-2' }, true],
        ['the suggestion of the draft', { suggestionId: 'suggestion-1' }, false],
        ['an empty form', {}, false],
    ])('evaluates a request for %s', (_description, request, expected) => {
        expect(conflictsWithDraft(request, buildValues({ suggestionId: 'suggestion-1' }))).toBe(
            expected,
        );
    });
});
