import { parseCoordinates } from '../coordinates';
import { isValidPosition } from '../geo';
import type { Coordinates } from '../types';
import type { PositionResult } from './types';

const DECIMAL_NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
/** Negative in a spreadsheet's accounting format, positive in prose. */
const PARENTHESIZED_VALUE = /^\(.*\)$/;
const WKT_POINT = /^POINT\s*(?:Z\s*)?\(\s*(\S+)\s+([^\s)]+)/i;
const WKT_GEOMETRY = /^(?:MULTI|LINESTRING|POLYGON|GEOMETRYCOLLECTION)/i;

function validatePosition(position: Coordinates): PositionResult {
    if (!isValidPosition(position)) {
        return { reason: 'positionOutOfRange' };
    }
    // Exporters write (0, 0) for an unknown position.
    return position.lat === 0 && position.lon === 0 ? { reason: 'missingPosition' } : position;
}

export function parseDecimal(text: string): number {
    return Number(text.replace(',', '.'));
}

function parseTypedPosition(text: string): PositionResult {
    const result = parseCoordinates(text);
    if (!('errorCode' in result)) {
        return validatePosition(result);
    }
    const isOutOfRange = ['latitudeRange', 'longitudeRange'].includes(result.errorCode);
    return { reason: isOutOfRange ? 'positionOutOfRange' : 'unreadablePosition' };
}

/** Reads separate latitude and longitude values, as decimals or as degrees, minutes and seconds. */
export function parsePosition(latitudeText: string, longitudeText: string): PositionResult {
    const latitude = latitudeText.trim();
    const longitude = longitudeText.trim();
    if (latitude === '' || longitude === '') {
        return { reason: 'missingPosition' };
    }
    if (DECIMAL_NUMBER.test(latitude) && DECIMAL_NUMBER.test(longitude)) {
        return validatePosition({ lat: parseDecimal(latitude), lon: parseDecimal(longitude) });
    }
    if (PARENTHESIZED_VALUE.test(latitude) || PARENTHESIZED_VALUE.test(longitude)) {
        return { reason: 'unreadablePosition' };
    }
    return parseTypedPosition(`${latitude}; ${longitude}`);
}

/** Reads a position from the text of a map URL. The URL is never requested. */
export function parseUrlPosition(url: string): PositionResult {
    const result = parseCoordinates(url);
    return 'errorCode' in result ? { reason: 'missingPosition' } : validatePosition(result);
}

/** Reads both coordinates from one value: well-known text, or latitude then longitude. */
export function parseCombinedPosition(text: string): PositionResult {
    if (text === '') {
        return { reason: 'missingPosition' };
    }
    const point = WKT_POINT.exec(text);
    if (point) {
        return parsePosition(point[2], point[1]);
    }
    return WKT_GEOMETRY.test(text) ? { reason: 'notAPoint' } : parseTypedPosition(text);
}

export function isPositionMissing(position: PositionResult): boolean {
    return 'reason' in position && position.reason === 'missingPosition';
}
