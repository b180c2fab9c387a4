import { parsePosition } from './position';
import { joinDescriptions, parseTimestamp } from './spotRecords';
import type { SpotRecord } from './types';
import { findDescendants, getChildText } from './xml';

/** Reads the waypoints of GPX 1.0 or 1.1. Track and route points are not spots. */
export function readGpxRecords(root: Element): SpotRecord[] {
    return findDescendants(root, 'wpt').map((waypoint, index) => ({
        rowNumber: index + 1,
        name: getChildText(waypoint, 'name'),
        note: joinDescriptions([getChildText(waypoint, 'desc'), getChildText(waypoint, 'cmt')]),
        position: parsePosition(
            waypoint.getAttribute('lat') ?? '',
            waypoint.getAttribute('lon') ?? '',
        ),
        createdAt: parseTimestamp(getChildText(waypoint, 'time')),
        category: getChildText(waypoint, 'type'),
    }));
}
