import Papa from 'papaparse';

import { TransferError } from '../transferError';
import { parseDateColumn } from './csvDates';
import { type CsvHeader, findCsvHeader, hasSeparateCoordinates } from './csvHeader';
import { parseRatingColumn } from './csvRatings';
import { assertPointCount } from './limits';
import {
    isPositionMissing,
    parseCombinedPosition,
    parsePosition,
    parseUrlPosition,
} from './position';
import { joinDescriptions } from './spotRecords';
import type { PositionResult, SpotRecord, ValueField } from './types';

interface DataRow {
    rowNumber: number;
    cells: string[];
    position: PositionResult;
}

const VALUE_FIELDS: ValueField[] = ['date', 'rating'];
const ABSENT_VALUE = /^(?:[-–—]*|#?n\/?a|null|none)$/i;
const INTEGER = /^[+-]?\d+$/;

function getCell(cells: string[], columnIndexes: number[]): string {
    return cells[columnIndexes[0]] ?? '';
}

/** Detects an unquoted delimiter in a value: `46,5,8,25` must not be read as (46, 5). */
function hasShiftedCells(cells: string[], { labels, columns }: CsvHeader): boolean {
    if (cells.length <= labels.length) {
        return false;
    }
    return (
        cells.slice(labels.length).some(Boolean) || INTEGER.test(getCell(cells, columns.longitude))
    );
}

function readPosition(cells: string[], header: CsvHeader): PositionResult {
    if (hasShiftedCells(cells, header)) {
        return { reason: 'tooManyCells' };
    }
    const { columns } = header;
    const position = hasSeparateCoordinates(header)
        ? parsePosition(getCell(cells, columns.latitude), getCell(cells, columns.longitude))
        : parseCombinedPosition(getCell(cells, columns.position));
    return isPositionMissing(position) ? parseUrlPosition(getCell(cells, columns.url)) : position;
}

function readRow(
    { rowNumber, cells, position }: DataRow,
    header: CsvHeader,
    values: Record<ValueField, number | null>,
): SpotRecord {
    const { columns, labels } = header;
    const unreadFields = VALUE_FIELDS.filter(
        (field) => values[field] === null && !ABSENT_VALUE.test(getCell(cells, columns[field])),
    );
    return {
        rowNumber,
        name: getCell(cells, columns.name),
        note: joinDescriptions([
            ...columns.note.map((index) => cells[index] ?? ''),
            ...unreadFields.map(
                (field) => `${getCell(labels, columns[field])}: ${getCell(cells, columns[field])}`,
            ),
        ]),
        position,
        createdAt: values.date,
        rating: values.rating,
        unreadFields,
    };
}

/** Returns each non-blank row below the header, with its cells trimmed. */
function readDataRows(text: string, header: CsvHeader): DataRow[] {
    const rows: DataRow[] = [];
    let rowNumber = 0;
    Papa.parse<string[]>(text, {
        delimiter: header.delimiter,
        newline: '\n',
        step: ({ data, errors }) => {
            rowNumber += 1;
            if (errors.length > 0) {
                // An unbalanced quote absorbs the following rows, so the whole file is refused.
                throw new TransferError(
                    'unbalancedQuote',
                    `Row ${rowNumber}: ${errors[0].message}`,
                    rowNumber,
                );
            }
            const cells = data.map((cell) => cell.trim());
            if (rowNumber > header.rowIndex + 1 && cells.some(Boolean)) {
                rows.push({ rowNumber, cells, position: readPosition(cells, header) });
                assertPointCount(rows.length);
            }
        },
    });
    return rows;
}

/** Blanks the cells of skipped rows, so that a total does not affect how the column is read. */
function getColumnCells(rows: DataRow[], columnIndexes: number[]): string[] {
    return rows.map(({ cells, position }) =>
        'reason' in position ? '' : getCell(cells, columnIndexes),
    );
}

export function readCsvRecords(rawText: string): SpotRecord[] {
    const text = rawText.replace(/\r\n?/g, '\n');
    const header = findCsvHeader(text);
    if (!header) {
        throw new TransferError(
            'missingCoordinateColumns',
            'No header row names a latitude and a longitude column',
        );
    }
    const rows = readDataRows(text, header);
    const dates = parseDateColumn(getColumnCells(rows, header.columns.date));
    const ratings = parseRatingColumn(getColumnCells(rows, header.columns.rating));
    return rows.map((row, index) =>
        readRow(row, header, { date: dates[index], rating: ratings[index] }),
    );
}
