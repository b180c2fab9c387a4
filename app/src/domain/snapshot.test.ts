import fixture from './fixtures/snapshot.v1.json';
import { parseSnapshot } from './snapshot';

const [LAKE, FOREST] = fixture.spots;
const [PHOTO, VIDEO] = fixture.media;

// Users keep archives for years: this fixture must open in every later release.
test('opens a version 1 snapshot without losing a field', () => {
    expect(parseSnapshot(fixture)).toEqual(fixture);
});

test('drops fields outside the format, such as an entitlement', () => {
    expect(parseSnapshot({ ...fixture, premium: true })).not.toHaveProperty('premium');
});

test('refuses a newer format version', () => {
    expect(() => parseSnapshot({ ...fixture, formatVersion: 2 })).toThrow(
        expect.objectContaining({ code: 'newerVersion' }),
    );
});

test.each([
    [
        'a media id with a path separator',
        { media: [PHOTO, { ...VIDEO, id: '../a', localUri: 'media/../a.mov' }] },
    ],
    [
        'a media path outside the media directory',
        { media: [PHOTO, { ...VIDEO, localUri: `../${VIDEO.id}.mov` }] },
    ],
    ['the path of another media file', { media: [PHOTO, { ...VIDEO, localUri: PHOTO.localUri }] }],
    ['a cover without its media', { media: [VIDEO] }],
    ['a visit without its spot', { spots: [FOREST] }],
    ['media without its visit', { visits: [] }],
    ['a duplicate id', { spots: [LAKE, LAKE] }],
    ['a latitude out of range', { spots: [{ ...LAKE, lat: 91 }] }],
    ['an impossible date', { visits: [{ ...fixture.visits[0], localDate: '2026-02-30' }] }],
    ['a missing list', { trophies: undefined }],
])('refuses %s', (_, overrides) => {
    expect(() => parseSnapshot({ ...fixture, ...overrides })).toThrow(
        expect.objectContaining({ code: 'invalidSnapshot' }),
    );
});
