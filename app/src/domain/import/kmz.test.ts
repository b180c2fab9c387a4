import { strToU8, zipSync } from 'fflate';

import { buildArchive } from '../../../../dev/testing/transferFiles';
import { parseSpotFile } from './parseSpotFile';

const buildKml = (name: string) =>
    strToU8(
        `<kml><Placemark><name>${name}</name><Point><coordinates>8,46</coordinates></Point></Placemark></kml>`,
    );

function buildUnderstatedArchive() {
    const archive = Buffer.from(zipSync({ 'doc.kml': buildKml('A') }));
    const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(10, uncompressedSizeOffset);
    return archive;
}

test('reads every KML entry and no other entry', () => {
    const archive = zipSync({
        'a.kml': buildKml('A'),
        'files/B.KML': buildKml('B'),
        'files/icon.png': Uint8Array.of(0xff),
        '__MACOSX/._a.kml': Uint8Array.of(0xff),
    });
    expect(parseSpotFile('spots.kmz', archive).spots).toMatchObject([
        { rowNumber: 1, name: 'A' },
        { rowNumber: 2, name: 'B' },
    ]);
});

test.each([
    [
        'over 20 MB unpacked',
        () => zipSync({ 'doc.kml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 }),
        'fileTooLarge',
    ],
    ['that understates a size', buildUnderstatedArchive, 'malformedFile'],
    [
        'that is truncated',
        () => zipSync({ 'doc.kml': buildKml('A') }).slice(0, 60),
        'malformedFile',
    ],
    [
        'without KML',
        () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
        'unsupportedFormat',
    ],
    ['that is a journal archive', () => buildArchive(), 'unexpectedArchive'],
])('refuses a ZIP file %s', (_, buildBytes, code) => {
    expect(() => parseSpotFile('spots.kmz', buildBytes())).toThrow(
        expect.objectContaining({ code }),
    );
});
