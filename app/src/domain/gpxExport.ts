import { escapeUTF8 } from 'entities';

import { MAX_LONGITUDE } from './geo';
import type { Spot } from './types';

/** XML 1.0 cannot represent these characters, even as references. */
const ILLEGAL_XML_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** `xsd:decimal` has no exponent, which `String` uses below 1e-6. */
function formatDegrees(degrees: number): string {
    const text = String(degrees);
    return text.includes('e') ? degrees.toFixed(12) : text;
}

function formatElement(name: string, text: string): string {
    return `    <${name}>${escapeUTF8(text.replace(ILLEGAL_XML_CHARACTERS, ' '))}</${name}>`;
}

function formatWaypoint(spot: Spot): string[] {
    // The schema's longitude range includes -180 and excludes 180.
    const longitude = spot.lon === MAX_LONGITUDE ? -MAX_LONGITUDE : spot.lon;
    return [
        `  <wpt lat="${formatDegrees(spot.lat)}" lon="${formatDegrees(longitude)}">`,
        formatElement('time', new Date(spot.createdAt).toISOString()),
        formatElement('name', spot.name),
        ...(spot.note === null ? [] : [formatElement('desc', spot.note)]),
        formatElement('type', spot.activityId),
        '  </wpt>',
    ];
}

/** Returns a GPX 1.1 document with one waypoint per spot. */
export function formatGpx(spots: Spot[]): string {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Fernmark" xmlns="http://www.topografix.com/GPX/1/1">',
        ...spots.flatMap(formatWaypoint),
        '</gpx>\n',
    ].join('\n');
}
