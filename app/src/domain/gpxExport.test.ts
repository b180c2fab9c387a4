import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';

import { buildSpot } from '../../../dev/testing/builders';
import { parseText } from '../../../dev/testing/transferFiles';
import { formatGpx } from './gpxExport';

test('writes waypoints that another GPX reader understands', () => {
    const text = formatGpx([buildSpot({ name: '</name> & "Col"', note: 'a ]]> b' })]);
    expect(gpx(new DOMParser().parseFromString(text)).features).toMatchObject([
        {
            geometry: { coordinates: [8.2417, 46.6184] },
            properties: {
                name: '</name> & "Col"',
                desc: 'a ]]> b',
                type: 'canoeing',
                time: '2026-06-01T10:00:00.000Z',
            },
        },
    ]);
});

test('writes coordinates in the range and notation of the GPX schema', () => {
    expect(formatGpx([buildSpot({ lat: 1e-7, lon: 180 })])).toContain(
        '<wpt lat="0.000000100000" lon="-180">',
    );
});

test('replaces characters that XML cannot hold', () => {
    expect(formatGpx([buildSpot({ name: 'a\u0007b' })])).toContain('<name>a b</name>');
});

test('exports any spot so that the import reads it back', () => {
    const fieldsArbitrary = fc.record({
        name: fc.stringMatching(/^[!-~äé山]{1,80}$/),
        lat: fc.double({ min: 0.001, max: 90, noNaN: true }),
        lon: fc.double({ min: -180, max: -0.001, noNaN: true }),
        createdAt: fc.integer({ min: 1, max: 2e12 }),
    });
    const property = fc.property(fieldsArbitrary, (fields) => {
        expect(parseText('spots.gpx', formatGpx([buildSpot(fields)])).spots).toMatchObject([
            fields,
        ]);
    });
    fc.assert(property, { seed: 1 });
});
