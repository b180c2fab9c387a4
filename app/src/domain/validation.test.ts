import { buildSpotInput } from '../../../dev/testing/builders';
import { isAccuracyPoor, spotFieldsSchema } from './validation';

it.each([
    ['nameRequired', { name: ' ' }],
    ['nameTooLong', { name: 'a'.repeat(81) }],
    ['noteTooLong', { note: 'a'.repeat(2001) }],
    ['latitudeOutOfRange', { lat: 90.1 }],
    ['longitudeOutOfRange', { lon: -180.1 }],
])('reports %s', (expectedCode, overrides) => {
    const { error } = spotFieldsSchema.safeParse(buildSpotInput(overrides));
    expect(error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});

it('accepts values at the limits', () => {
    const input = buildSpotInput({
        name: 'a'.repeat(80),
        note: 'a'.repeat(2000),
        lat: -90,
        lon: 180,
        rating: 0,
    });
    expect(spotFieldsSchema.safeParse(input).success).toBe(true);
});

it('stores a blank note as null', () => {
    expect(spotFieldsSchema.parse(buildSpotInput({ note: ' \n' })).note).toBeNull();
});

it.each([
    [100, false],
    [101, true],
    [null, false],
])('accuracy %s is poor: %s', (accuracyM, expected) => {
    expect(isAccuracyPoor(accuracyM)).toBe(expected);
});
