import Papa from 'papaparse';

import { TransferError } from '../transferError';
import { type CsvHeader, findCsvHeader, hasSeparateCoordinates } from './csvHeader';
import { assertPointCount } from './limits';
import {
    isPositionMissing,
    parseCombinedPosition,
    parsePosition,
    parseUrlPosition,
} from './position';
import { joinDescriptions } from './spotRecords';
import type { PositionResult, SpotRecord } from './types';

const INTEGER = /^[+-]?\d+$/;

function getCell(cells: string[], columnIndexes: number[]): string {
    return cells[columnIndexes[0]] ?? '';
}

/** Detects an unquoted delimiter in a value: `46,5,8,25` must not be read as (46, 5). */
function hasShiftedCells(cells: string[], { cellCount, columns }: CsvHeader): boolean {
    if (cells.length <= cellCount) {
        return false;
    }
    return cells.slice(cellCount).some(Boolean) || INTEGER.test(getCell(cells, columns.longitude));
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

function readRow(cells: string[], header: CsvHeader, rowNumber: number): SpotRecord {
    return {
        rowNumber,
        name: getCell(cells, header.columns.name),
        note: joinDescriptions(header.columns.note.map((index) => cells[index] ?? '')),
        position: readPosition(cells, header),
    };
}

/** Returns the trimmed cells of each non-blank row below the header, by row number. */
function readDataRows(text: string, header: CsvHeader): Map<number, string[]> {
    const rows = new Map<number, string[]>();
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
                rows.set(rowNumber, cells);
                assertPointCount(rows.size);
            }
        },
    });
    return rows;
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
    return Array.from(readDataRows(text, header), ([rowNumber, cells]) =>
        readRow(cells, header, rowNumber),
    );
}
