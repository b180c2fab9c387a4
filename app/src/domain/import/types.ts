import type { ActivityId } from '../catalog';
import type { Coordinates, Spot, Visit } from '../types';

export type SkipReason =
    'missingPosition' | 'unreadablePosition' | 'positionOutOfRange' | 'notAPoint' | 'tooManyCells';

export type PositionResult = Coordinates | { reason: SkipReason };

export type ValueField = 'date' | 'rating';

/** One record as a format parser reads it, before the journal's text rules are applied. */
export interface SpotRecord {
    /** One-based: the spreadsheet row of a CSV record, else the record's ordinal in the file. */
    rowNumber: number;
    name: string;
    note: string;
    position: PositionResult;
    createdAt: number | null;
    rating?: number | null;
    unreadFields?: ValueField[];
    category?: string;
}

export type TextField = 'name' | 'note';

export interface ImportedSpot extends Coordinates {
    rowNumber: number;
    name: string;
    note: string | null;
    activityId: ActivityId | null;
    createdAt: number | null;
    rating: number | null;
    /** Fields whose value is unreadable or ambiguous. The note keeps their text. */
    unreadFields: ValueField[];
    /** Fields that were shortened to their limit. */
    truncatedFields: TextField[];
    /** The complete record, when the file is a snapshot. */
    original?: { spot: Spot; visits: Visit[] };
}

export interface SkippedRow {
    rowNumber: number;
    name: string | null;
    reason: SkipReason;
}

export interface ParsedSpotFile {
    spots: ImportedSpot[];
    skippedRows: SkippedRow[];
}
