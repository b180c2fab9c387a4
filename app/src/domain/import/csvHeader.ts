import Papa from 'papaparse';

import { TransferError } from '../transferError';
import { NAME_KEYS, normalizeFieldName, NOTE_KEYS } from './fieldNames';
import type { ValueField } from './types';

type CsvField = 'latitude' | 'longitude' | 'position' | 'url' | 'name' | 'note' | ValueField;

export interface CsvHeader {
    delimiter: string;
    rowIndex: number;
    labels: string[];
    /** The indexes of the columns that match each field. */
    columns: Record<CsvField, number[]>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_HEADER_OFFSET = 32_768;
const COORDINATE_QUALIFIER =
    /^(?:gps|geo|decimal|point)(?=lat|lon|coord|koord|[xy]$)|(?:wgs84|decimal|degrees|deg|dd|gps)$/g;

// Each field has tiers of keys. A later tier has other meanings too (German "Länge" is also a
// length), so it is used only when no column matches an earlier one.
const LATITUDE_TIERS = [
    [
        'latitude',
        'lat',
        'breitengrad',
        'geografischebreite',
        'geographischebreite',
        'latitudine',
        'latitudens',
    ],
    ['breite'],
    ['y'],
];
const LONGITUDE_TIERS = [
    [
        'longitude',
        'lon',
        'lng',
        'langengrad',
        'laengengrad',
        'geografischelange',
        'geographischelange',
        'longitudine',
        'longitudeew',
    ],
    ['long', 'lange', 'laenge'],
    ['x'],
];
const POSITION_TIERS = [
    ['coordinates', 'coordonnees', 'koordinaten', 'coordinate', 'coords'],
    ['latlon', 'latlng', 'latlong'],
    ['wkt', 'geometry'],
    ['gps'],
    ['position', 'posizione'],
];
const URL_TIERS = [['googlemapsurl'], ['url']];
const NAME_TIERS = NAME_KEYS.map((key) => [key]);
// prettier-ignore
const DATE_TIERS = [
    ['date', 'datum', 'data'],
    [
        'created', 'createdat', 'createdon', 'datecreated', 'creationdate', 'dateadded', 'added',
        'datevisited', 'visitdate', 'visitedon', 'visitedat', 'datetime', 'timestamp',
        'datedecreation', 'datedajout', 'datedevisite', 'creele', 'erstellt', 'erstelltam',
        'besuchtam', 'besuchsdatum', 'datadicreazione', 'datavisita', 'creatoil',
    ],
];
// French "Note" also means a rating. It is read as a note, which loses nothing.
// prettier-ignore
const RATING_TIERS = [[
    'rating', 'myrating', 'stars', 'starrating', 'evaluation', 'notation', 'etoiles', 'bewertung',
    'sterne', 'valutazione', 'voto', 'stelle',
]];

function findColumns(keys: string[], tiers: string[][]): number[] {
    const tier = tiers.find((tierKeys) => tierKeys.some((key) => keys.includes(key))) ?? [];
    return keys.flatMap((key, index) => (tier.includes(key) ? [index] : []));
}

function matchColumns(cells: string[]): CsvHeader['columns'] {
    const keys = cells
        .map(normalizeFieldName)
        .map((key) => key.replace(COORDINATE_QUALIFIER, '') || key);
    return {
        latitude: findColumns(keys, LATITUDE_TIERS),
        longitude: findColumns(keys, LONGITUDE_TIERS),
        position: findColumns(keys, POSITION_TIERS),
        url: findColumns(keys, URL_TIERS),
        name: findColumns(keys, NAME_TIERS),
        note: findColumns(keys, [NOTE_KEYS]),
        date: findColumns(keys, DATE_TIERS),
        rating: findColumns(keys, RATING_TIERS),
    };
}

export function hasSeparateCoordinates({ columns }: CsvHeader): boolean {
    return columns.latitude.length > 0 && columns.longitude.length > 0;
}

function hasPositionSource(header: CsvHeader): boolean {
    return (
        hasSeparateCoordinates(header) ||
        header.columns.position.length > 0 ||
        header.columns.url.length > 0
    );
}

function countMatchedFields({ columns }: CsvHeader): number {
    return Object.values(columns).filter((indexes) => indexes.length > 0).length;
}

function assertUnambiguous(header: CsvHeader): void {
    const { latitude, longitude, position } = header.columns;
    const usedColumns = hasSeparateCoordinates(header) ? [latitude, longitude] : [position];
    if (usedColumns.some((indexes) => indexes.length > 1)) {
        const rowNumber = header.rowIndex + 1;
        throw new TransferError(
            'ambiguousCoordinateColumns',
            `The header in row ${rowNumber} has several columns for one coordinate`,
            rowNumber,
        );
    }
}

/**
 * Finds the delimiter and the row that together name the most fields. Papa Parse's own delimiter
 * detection counts separators, which a title row or decimal commas mislead.
 */
export function findCsvHeader(text: string): CsvHeader | null {
    const prefix = text.slice(0, MAX_HEADER_OFFSET);
    const candidates = DELIMITERS.flatMap((delimiter) =>
        Papa.parse<string[]>(prefix, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
            (cells, rowIndex) => ({
                delimiter,
                rowIndex,
                labels: cells.map((cell) => cell.trim()),
                columns: matchColumns(cells),
            }),
        ),
    ).filter(hasPositionSource);
    if (candidates.length === 0) {
        return null;
    }
    const header = candidates.reduce((best, candidate) =>
        countMatchedFields(candidate) > countMatchedFields(best) ? candidate : best,
    );
    assertUnambiguous(header);
    return header;
}
