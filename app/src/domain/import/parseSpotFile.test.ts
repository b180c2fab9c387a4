import fc from 'fast-check';

import { buildCsv, parseText, SNAPSHOT } from '../../../../dev/testing/transferFiles';
import { TransferError } from '../transferError';
import { spotFieldsSchema } from '../validation';
import { parseSpotFile } from './parseSpotFile';

const GPX = '<gpx><wpt lat="46.5" lon="8.25"><name>Col</name></wpt></gpx>';
const KML = '<kml><Placemark><Point><coordinates>8.25,46.5</coordinates></Point></Placemark></kml>';
const GEOJSON = '{"features":[{"geometry":{"type":"Point","coordinates":[8.25,46.5]}}]}';

test.each(['col.gpx.xml', 'col.gpx (1)', 'col', 'col.kml'])(
    'detects GPX in a file named %s',
    (fileName) => {
        expect(parseText(fileName, `\ufeff\n${GPX}`).spots[0].name).toBe('Col');
    },
);

test('reads the spots of a snapshot with their visits', () => {
    expect(parseText('journal.json', JSON.stringify(SNAPSHOT)).spots).toMatchObject([
        { name: 'Lac de Taney', original: { visits: [{ note: 'Midnight swim' }] } },
        { name: '007', original: { visits: [] } },
    ]);
});

test('accepts exactly 20,000 points', () => {
    expect(parseText('spots.csv', buildCsv(20_000)).spots).toHaveLength(20_000);
});

test.each([
    ['empty.csv', 'emptyFile', Buffer.from(' \n')],
    ['windows-1252.csv', 'notUtf8', Buffer.from('name,lat,lon\nZürich,47,8', 'latin1')],
    ['utf-16.csv', 'notUtf8', Buffer.from('\ufeffname,lat,lon\nBern,47,8', 'utf16le')],
    ['photo.jpg', 'unsupportedFormat', Buffer.from([0xff, 0xd8])],
    ['page.gpx', 'unsupportedFormat', Buffer.from('<html></html>')],
    ['settings.json', 'unsupportedFormat', Buffer.from('{"theme":"dark"}')],
    ['truncated.json', 'malformedFile', Buffer.from(GEOJSON.slice(0, -1))],
    ['commented.json', 'malformedFile', Buffer.from(`// Lakes\n${GEOJSON}`)],
    ['newer.json', 'newerVersion', Buffer.from('{"formatVersion":2}')],
    ['large.gpx', 'fileTooLarge', Buffer.alloc(20 * 1024 * 1024 + 1)],
    ['many.csv', 'tooManyPoints', Buffer.from(buildCsv(20_001))],
    ['many.gpx', 'tooManyPoints', Buffer.from(`<gpx>${'<wpt/>'.repeat(20_001)}</gpx>`)],
])('refuses %s as %s', (fileName, code, bytes) => {
    expect(() => parseSpotFile(fileName, bytes)).toThrow(expect.objectContaining({ code }));
});

test('returns valid spots or a TransferError for any corrupted file', () => {
    const spotsSchema = spotFieldsSchema
        .pick({ name: true, lat: true, lon: true, note: true })
        .array();
    const property = fc.property(
        fc.constantFrom(GPX, KML, GEOJSON, buildCsv(3)),
        fc.nat(80),
        fc.nat(6),
        fc.string({ maxLength: 4 }),
        (text, offset, deletedLength, insertion) => {
            try {
                const { spots } = parseText(
                    'spots',
                    text.slice(0, offset) + insertion + text.slice(offset + deletedLength),
                );
                return spotsSchema.safeParse(spots).success;
            } catch (error) {
                return error instanceof TransferError;
            }
        },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
});
