import { parsePosition } from './position';
import { joinDescriptions, parseTimestamp } from './spotRecords';
import type { PositionResult, SpotRecord } from './types';
import { findDescendants, getChildText } from './xml';

/** Longitude, latitude and an optional altitude. */
const MAX_TUPLE_LENGTH = 3;

function readPoint(point: Element): PositionResult {
    const tuple = getChildText(point, 'coordinates').split(',');
    const [longitude, latitude] = tuple;
    if (longitude === '') {
        return { reason: 'missingPosition' };
    }
    if (latitude === undefined || tuple.length > MAX_TUPLE_LENGTH) {
        return { reason: 'unreadablePosition' };
    }
    return parsePosition(latitude, longitude);
}

function readPositions(placemark: Element): PositionResult[] {
    const points = findDescendants(placemark, 'Point');
    if (points.length > 0) {
        return points.map(readPoint);
    }
    const hasGeometry = ['coordinates', 'coord'].some(
        (name) => findDescendants(placemark, name).length > 0,
    );
    return [{ reason: hasGeometry ? 'notAPoint' : 'missingPosition' }];
}

/** Reads one record per point of each placemark. Placemarks are numbered across all `roots`. */
export function readKmlRecords(roots: Element[]): SpotRecord[] {
    const placemarks = roots.flatMap((root) => findDescendants(root, 'Placemark'));
    return placemarks.flatMap((placemark, index) => {
        const [timeStamp] = findDescendants(placemark, 'TimeStamp');
        const fields = {
            rowNumber: index + 1,
            name: getChildText(placemark, 'name'),
            note: joinDescriptions([getChildText(placemark, 'description')]),
            createdAt: parseTimestamp(timeStamp && getChildText(timeStamp, 'when')),
        };
        return readPositions(placemark).map((position) => ({ ...fields, position }));
    });
}
