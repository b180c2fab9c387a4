import { hasFormatVersion, parseSnapshot } from '../snapshot';
import { TransferError } from '../transferError';
import { readCsvRecords } from './csv';
import { decodeJson, decodeText } from './decode';
import { readGeoJsonRecords } from './geoJson';
import { readGpxRecords } from './gpx';
import { readKmlRecords } from './kml';
import { readKmzRecords } from './kmz';
import { assertFileSize } from './limits';
import { readSnapshotSpots } from './snapshotSpots';
import { convertRecords } from './spotRecords';
import type { ParsedSpotFile, SpotRecord } from './types';
import { parseXml } from './xml';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CSV_EXTENSION = /\.[ct]sv$/i;
const STRUCTURED_EXTENSION = /\.(?:gpx|km[lz]|(?:geo)?json)$/i;
const BINARY_EXTENSION = /\.(?:jpe?g|png|heic|mp4|mov|pdf|xls|fit|gdb|shp|gz)$/i;

function readXmlRecords(text: string): SpotRecord[] {
    const root = parseXml(text);
    switch (root.localName) {
        case 'gpx':
            return readGpxRecords(root);
        case 'kml':
        case 'Document':
        case 'Folder':
            return readKmlRecords([root]);
        default:
            throw new TransferError(
                'unsupportedFormat',
                `The XML root element is ${root.localName}, not gpx or kml`,
            );
    }
}

function parseJsonFile(text: string): ParsedSpotFile {
    const json = decodeJson(text);
    return hasFormatVersion(json)
        ? { spots: readSnapshotSpots(parseSnapshot(json)), skippedRows: [] }
        : convertRecords(readGeoJsonRecords(json));
}

/**
 * Reads the spots of a GPX, KML, KMZ, GeoJSON, CSV or snapshot file. The content decides the
 * format, because download managers and messengers change extensions.
 *
 * @throws TransferError when the file as a whole is unreadable or exceeds a limit.
 */
export function parseSpotFile(fileName: string, bytes: Uint8Array): ParsedSpotFile {
    assertFileSize(bytes.length);
    if (BINARY_EXTENSION.test(fileName)) {
        throw new TransferError(
            'unsupportedFormat',
            'fileName has the extension of an unsupported binary format',
        );
    }
    if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        return convertRecords(readKmzRecords(bytes));
    }
    const text = decodeText(bytes);
    const content = text.trim();
    if (content === '') {
        throw new TransferError('emptyFile', 'The file is empty');
    }
    // The title row of a CSV file can start with any character.
    const firstCharacter = CSV_EXTENSION.test(fileName) ? null : content[0];
    if (firstCharacter === '<') {
        return convertRecords(readXmlRecords(content));
    }
    if (firstCharacter === '{' || firstCharacter === '[') {
        return parseJsonFile(content);
    }
    if (STRUCTURED_EXTENSION.test(fileName)) {
        throw new TransferError(
            'malformedFile',
            'The content does not match the extension of fileName',
        );
    }
    return convertRecords(readCsvRecords(text));
}
