import {
    containsLink,
    findLinkComponents,
    findTextComponents,
    normalizeCoordinateText,
    type ComponentPair,
} from './coordinateText';
import { MAX_LATITUDE, MAX_LONGITUDE } from './geo';
import type { Coordinates } from './types';

export type CoordinatesErrorCode =
    | 'empty'
    | 'unrecognised'
    | 'incomplete'
    | 'ambiguousCommas'
    | 'ambiguousHemisphere'
    | 'conflictingHemispheres'
    | 'latitudeRange'
    | 'longitudeRange'
    | 'minutesRange'
    | 'projectedGrid'
    | 'linkWithoutPosition';

export interface CoordinatesError {
    errorCode: CoordinatesErrorCode;
}

interface Angle {
    degrees: number;
    /** The axis that a hemisphere letter implies, or null without a letter. */
    axis: 'lat' | 'lon' | null;
}

const MAX_LINK_LENGTH = 2000;
const MAX_PLAIN_TEXT_LENGTH = 200;
/** Five decimal places resolve about 1 m. */
const FRACTION_DIGITS = 5;

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const MAGNITUDE = new RegExp(`^${NUMBER}(?:[°: ]${NUMBER}(?:[': ]${NUMBER}"?|'?)|°?)$`);
const COMPONENT = /^[ ,]*([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)[ ,]*$/;
/** `46,5` is one number or two; `46,5,8` is (46.5, 8) or (46, 5.8). */
const AMBIGUOUS_COMMAS = /^\W*\d{1,3}(?:,\d+){1,2}\W*$/;
/** O means east in German (Ost) and west in French and Italian (ouest, ovest). */
const AMBIGUOUS_HEMISPHERE = /^[^A-Z]*(?:[NS][^A-Z]*O|O[^A-Z]*[NS])[^A-Z]*$/;
/** Two values in meters, as in the Swiss grids and UTM. */
const PROJECTED_GRID = /(?:^|[^\d.])\d[\d' ]{4,}\d(?:\.\d+)?[^\d.]+\d{1,4}[' ]?\d{2,3}[' ]?\d{3}/;

/**
 * Parses a WGS 84 position from decimal degrees, degrees with minutes and seconds, a `geo:` URI or
 * a map link. Latitude comes first unless hemisphere letters or labels state otherwise.
 */
export function parseCoordinates(text: string): Coordinates | CoordinatesError {
    if (text.length > MAX_LINK_LENGTH) {
        return { errorCode: 'unrecognised' };
    }
    if (text.trim() === '') {
        return { errorCode: 'empty' };
    }
    if (!containsLink(text)) {
        return parsePlainText(text.trim());
    }

    const components = findLinkComponents(text);
    return components ? parseComponents(components) : { errorCode: 'linkWithoutPosition' };
}

/** Formats with decimal points in every language, which is the form that other map apps accept. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
    return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}

function formatDegrees(degrees: number): string {
    // Rounding before formatting prevents "-0.00000".
    return Number(degrees.toFixed(FRACTION_DIGITS)).toFixed(FRACTION_DIGITS);
}

function parsePlainText(text: string): Coordinates | CoordinatesError {
    if (text.length > MAX_PLAIN_TEXT_LENGTH) {
        return { errorCode: 'unrecognised' };
    }
    if (AMBIGUOUS_COMMAS.test(text)) {
        return { errorCode: 'ambiguousCommas' };
    }

    const normalizedText = normalizeCoordinateText(text);
    if (!/\d/.test(normalizedText)) {
        return { errorCode: 'unrecognised' };
    }
    if (AMBIGUOUS_HEMISPHERE.test(normalizedText)) {
        return { errorCode: 'ambiguousHemisphere' };
    }
    if (PROJECTED_GRID.test(normalizedText)) {
        return { errorCode: 'projectedGrid' };
    }

    const components = findTextComponents(normalizedText);
    if (components) {
        return parseComponents(components);
    }
    return { errorCode: 'degrees' in parseAngle(normalizedText) ? 'incomplete' : 'unrecognised' };
}

function parseComponents(components: ComponentPair): Coordinates | CoordinatesError {
    const [first, second] = components.map(parseAngle);
    if ('errorCode' in first) {
        return first;
    }
    if ('errorCode' in second) {
        return second;
    }
    if (first.axis !== null && first.axis === second.axis) {
        return { errorCode: 'conflictingHemispheres' };
    }

    const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
    const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
    if (Math.abs(latitude.degrees) > MAX_LATITUDE) {
        return { errorCode: 'latitudeRange' };
    }
    if (Math.abs(longitude.degrees) > MAX_LONGITUDE) {
        return { errorCode: 'longitudeRange' };
    }
    return { lat: latitude.degrees, lon: longitude.degrees };
}

function parseAngle(component: string): Angle | CoordinatesError {
    const match = COMPONENT.exec(component);
    if (!match) {
        return { errorCode: 'unrecognised' };
    }
    const [, prefix, sign, magnitudeText, suffix] = match;

    const magnitude = parseMagnitude(magnitudeText);
    if (typeof magnitude !== 'number') {
        return magnitude;
    }

    const hemisphere = prefix + suffix;
    const isPositive = sign === '+' || /[NE]/.test(hemisphere);
    const isNegative = sign === '-' || /[SW]/.test(hemisphere);
    if (hemisphere.length > 1 || (isPositive && isNegative)) {
        return { errorCode: 'conflictingHemispheres' };
    }
    // Subtracting from zero never yields -0.
    return { degrees: isNegative ? 0 - magnitude : magnitude, axis: getAxis(hemisphere) };
}

function parseMagnitude(text: string): number | CoordinatesError {
    const match = MAGNITUDE.exec(text.replace(/ ?([°'":]) ?/g, '$1'));
    if (!match) {
        return { errorCode: 'unrecognised' };
    }

    const parts = match.slice(1).filter(Boolean);
    const hasInnerFraction = parts.slice(0, -1).some((part) => part.includes('.'));
    if (hasInnerFraction) {
        return { errorCode: 'unrecognised' };
    }

    const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
    // Map apps round 59.96 seconds up to 60.0 without carrying, so 60 seconds is accepted.
    if (minutes >= 60 || seconds > 60) {
        return { errorCode: 'minutesRange' };
    }
    return degrees + minutes / 60 + seconds / 3600;
}

function getAxis(hemisphere: string): Angle['axis'] {
    if (hemisphere === '') {
        return null;
    }
    return /[NS]/.test(hemisphere) ? 'lat' : 'lon';
}
