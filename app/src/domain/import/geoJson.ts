/** Reads GeoJSON, which is also the format of the saved places in Google Takeout. */
import { TransferError } from '../transferError';
import { NAME_KEYS, normalizeFieldName, NOTE_KEYS } from './fieldNames';
import { assertPointCount } from './limits';
import { isPositionMissing, parsePosition, parseUrlPosition } from './position';
import { joinDescriptions, parseTimestamp } from './spotRecords';
import type { PositionResult, SpotRecord } from './types';

type JsonObject = Record<string, unknown>;
type TextProperties = Map<string, string>;

const TAKEOUT_URL_KEY = 'googlemapsurl';
const FEATURE_NAME_KEYS = [...NAME_KEYS, 'address'];
const TIMESTAMP_KEYS = ['time', 'date', 'published'];
// Takeout's `Comment` is a notice from the exporter, not text that the user wrote.
const TAKEOUT_NOTE_KEYS = NOTE_KEYS.filter((key) => key !== 'comment');

function toObject(value: unknown): JsonObject {
    return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toArray(value: unknown): unknown[] {
    return Array.isArray(value) ? value : [];
}

function toText(value: unknown): string {
    return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function readPoint(coordinates: unknown): PositionResult {
    const [longitude, latitude] = toArray(coordinates);
    return parsePosition(toText(latitude), toText(longitude));
}

function readPoints(geometry: unknown): PositionResult[] {
    const { type, coordinates, geometries } = toObject(geometry);
    switch (toText(type).toLowerCase()) {
        case 'point':
            return [readPoint(coordinates)];
        case 'multipoint':
            assertPointCount(toArray(coordinates).length);
            return toArray(coordinates).map(readPoint);
        case 'geometrycollection':
            return toArray(geometries).flatMap(readPoints);
        default:
            return [];
    }
}

/** Returns the non-empty text properties by normalized name, with Takeout's nested `location`. */
function readTextProperties(properties: JsonObject): TextProperties {
    const location = toObject(properties.location ?? properties.Location);
    const textProperties: TextProperties = new Map();
    for (const [key, value] of Object.entries({ ...location, ...properties })) {
        const text = toText(value);
        if (text !== '') {
            textProperties.set(normalizeFieldName(key), text);
        }
    }
    return textProperties;
}

function getValues(properties: TextProperties, keys: string[]): string[] {
    return keys.map((key) => properties.get(key)).filter((value) => value !== undefined);
}

function readFeature(feature: unknown, index: number): SpotRecord[] {
    const { geometry, properties: rawProperties } = toObject(feature);
    const properties = readTextProperties(toObject(rawProperties));
    const takeoutUrl = properties.get(TAKEOUT_URL_KEY);
    const fields = {
        rowNumber: index + 1,
        name: getValues(properties, FEATURE_NAME_KEYS)[0] ?? '',
        note: joinDescriptions(getValues(properties, takeoutUrl ? TAKEOUT_NOTE_KEYS : NOTE_KEYS)),
        createdAt: parseTimestamp(getValues(properties, TIMESTAMP_KEYS)[0]),
    };
    const positions = readPoints(geometry);
    if (positions.length === 0) {
        positions.push({ reason: geometry ? 'notAPoint' : 'missingPosition' });
    }
    return positions.map((position) => ({
        ...fields,
        position:
            takeoutUrl && isPositionMissing(position) ? parseUrlPosition(takeoutUrl) : position,
    }));
}

function listFeatures(json: unknown): unknown[] {
    const root = toObject(json);
    if (Array.isArray(root.features)) {
        return root.features;
    }
    if (root.type === 'Feature') {
        return [root];
    }
    if (typeof root.type === 'string' && (root.coordinates || root.geometries)) {
        return [{ geometry: root }];
    }
    if (Array.isArray(json) && toObject(json[0]).type === 'Feature') {
        return json;
    }
    throw new TransferError(
        'unsupportedFormat',
        'The JSON value is neither GeoJSON nor a snapshot',
    );
}

export function readGeoJsonRecords(json: unknown): SpotRecord[] {
    const features = listFeatures(json);
    assertPointCount(features.length);
    return features.flatMap(readFeature);
}
