import { ACTIVITY_IDS, type ActivityId } from '../catalog';
import type { Coordinates } from '../types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../validation';
import { convertHtmlToText } from './html';
import { assertPointCount } from './limits';
import type { ImportedSpot, ParsedSpotFile, SpotRecord, TextField } from './types';

const ACTIVITY_IDS_BY_CATEGORY = new Map<string | undefined, ActivityId>(
    ACTIVITY_IDS.map((id) => [id, id]),
);
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function truncateText(text: string, maxLength: number): string {
    if (text.length <= maxLength) {
        return text;
    }
    return `${text
        .slice(0, maxLength - 1)
        .replace(TRAILING_HIGH_SURROGATE, '')
        .trimEnd()}…`;
}

/** Returns the instant of an ISO 8601 date and time. */
export function parseTimestamp(timestamp: string = ''): number | null {
    const instant = ISO_DATE_TIME.test(timestamp) ? Date.parse(timestamp) : NaN;
    // Receivers without a clock write the epoch.
    return instant > 0 ? instant : null;
}

/** Joins the distinct, non-empty `descriptions` as plain text. */
export function joinDescriptions(descriptions: string[]): string {
    const texts = descriptions.filter(Boolean).map(convertHtmlToText);
    return texts.filter((text, index) => text !== '' && texts.indexOf(text) === index).join('\n\n');
}

function createImportedSpot(record: SpotRecord, name: string, position: Coordinates): ImportedSpot {
    const truncatedFields: TextField[] = [];
    let note = record.note === name ? '' : record.note;
    if (name.length > MAX_NAME_LENGTH) {
        truncatedFields.push('name');
        note = `${name}\n\n${note}`.trimEnd();
    }
    if (note.length > MAX_NOTE_LENGTH) {
        truncatedFields.push('note');
    }
    return {
        rowNumber: record.rowNumber,
        name: truncateText(name, MAX_NAME_LENGTH),
        lat: position.lat,
        lon: position.lon,
        note: truncateText(note, MAX_NOTE_LENGTH) || null,
        activityId: ACTIVITY_IDS_BY_CATEGORY.get(record.category) ?? null,
        createdAt: record.createdAt,
        // Other apps write 0 for a place without a rating.
        rating: record.rating || null,
        unreadFields: record.unreadFields ?? [],
        truncatedFields,
    };
}

/** Sorts `records` into valid spots and skipped rows. */
export function convertRecords(records: SpotRecord[]): ParsedSpotFile {
    assertPointCount(records.length);
    const result: ParsedSpotFile = { spots: [], skippedRows: [] };
    for (const record of records) {
        const name = record.name.replace(/\s+/g, ' ').trim().normalize();
        if ('reason' in record.position) {
            result.skippedRows.push({
                rowNumber: record.rowNumber,
                name: truncateText(name, MAX_NAME_LENGTH) || null,
                reason: record.position.reason,
            });
        } else {
            // "Spot" is the same word in every language of the app.
            const defaultName = `Spot ${result.spots.length + 1}`;
            result.spots.push(createImportedSpot(record, name || defaultName, record.position));
        }
    }
    return result;
}
