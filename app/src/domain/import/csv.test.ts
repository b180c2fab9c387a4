import fc from 'fast-check';
import Papa from 'papaparse';

import { parseText } from '../../../../dev/testing/transferFiles';

const parseCsv = (text: string) => parseText('spots.csv', text);

test.each([
    ['a clean file', 'name,lat,lon\nZürichsee,47.25,-8.5'],
    ['semicolons and decimal commas', 'name;lat;lon\nZürichsee;47,25;-8,5'],
    ['quoted decimal commas', 'name,lat,lon\nZürichsee,"47,25","-8,5"'],
    ['tabs', 'name\tlat\tlon\nZürichsee\t47.25\t-8.5'],
    ['a byte order mark', '\ufeffname,lat,lon\nZürichsee,47.25,-8.5'],
    ['mixed line endings', 'name,lat,lon\r\nZürichsee,47.25,-8.5\n\r'],
    ['another header case and order', 'LONGITUDE,Name,Latitude\n-8.5,Zürichsee,47.25'],
    ['French headers', 'Nom;Latitude;Longitude\nZürichsee;47,25;-8,5'],
    ['German headers with units', 'Titel;Breitengrad (°);Längengrad (°)\nZürichsee;47,25;-8,5'],
    ['a German length column', 'Name;Länge;Breitengrad;Längengrad\nZürichsee;40;47,25;-8,5'],
    ['Italian headers', 'Nome,Latitudine,Longitudine\nZürichsee,47.25,-8.5'],
    ['qualified headers', 'name,GPS Latitude,longitude_deg\nZürichsee,47.25,-8.5'],
    ['X and Y columns', 'X,Y,name\n-8.5,47.25,Zürichsee'],
    ['blank rows', '\nname,lat,lon\n\n,,\nZürichsee,47.25,-8.5\n \n'],
    ['a title row', '[2026] Lakes, rivers\nname;lat;lon\nZürichsee;47,25;-8,5'],
    ['a title that is a column name', 'Coordinates\nname,lat,lon\nZürichsee,47.25,-8.5'],
    ['a separator declaration', 'sep=;\nname;lat;lon\nZürichsee;47.25;-8.5'],
    ['padding and a trailing delimiter', 'name , lat , lon\n Zürichsee , 47.25 , -8.5,'],
    ['decomposed accents', 'name,lat,lon\nZu\u0308richsee,47.25,-8.5'],
    ['degrees and minutes', "name,lat,lon\nZürichsee,47°15'N,8°30'W"],
    ['one coordinate column', 'name,Coordonnées GPS\nZürichsee,"47.25, -8.5"'],
    ['well-known text', 'WKT,name\n"POINT (-8.5 47.25)",Zürichsee'],
    ['a map URL', 'Title,Note,URL\nZürichsee,,"https://www.google.com/maps/search/47.25,-8.5"'],
])('reads the same spot from %s', (_, text) => {
    expect(parseCsv(text)).toMatchObject({
        spots: [{ name: 'Zürichsee', lat: 47.25, lon: -8.5 }],
        skippedRows: [],
    });
});

test('keeps a numeric name as text', () => {
    expect(parseCsv('name,lat,lon\n007,46.5,8.25').spots[0].name).toBe('007');
});

test('accepts a real zero', () => {
    expect(parseCsv('lat,lon\n45,0').spots).toMatchObject([{ lat: 45, lon: 0 }]);
});

test('joins every note column', () => {
    expect(parseCsv('lat,lon,description,comment\n45,7,Steep,Bring rope').spots[0].note).toBe(
        'Steep\n\nBring rope',
    );
});

test.each(['Date;Rating', 'Créé le;Étoiles', 'Datum;Bewertung (1-5)', 'Data;Voto'])(
    'reads the columns %s',
    (labels) => {
        expect(parseCsv(`lat;lon;${labels}\n45;7;2024-05-02T10:00:00Z;4`).spots).toMatchObject([
            { createdAt: 1714644000000, rating: 4, note: null, unreadFields: [] },
        ]);
    },
);

test('reports an ambiguous date and an unreadable rating, and keeps them in the note', () => {
    expect(parseCsv('lat,lon,note,Date,Stars\n45,7,Steep,01/02/2024,great').spots).toMatchObject([
        {
            createdAt: null,
            rating: null,
            note: 'Steep\n\nDate: 01/02/2024\n\nStars: great',
            unreadFields: ['date', 'rating'],
        },
    ]);
});

test('does not take the scale of ratings from a total row', () => {
    expect(parseCsv('name,lat,lon,rating\nA,45,7,4\nB,46,7,5\nTotal,,,9').spots).toMatchObject([
        { rating: 4 },
        { rating: 5 },
    ]);
});

test.each([',', 'N/A,-', ',0'])('reads the date and rating %j as absent', (cells) => {
    expect(parseCsv(`lat,lon,date,rating\n45,7,${cells}`).spots).toMatchObject([
        { createdAt: null, rating: null, note: null, unreadFields: [] },
    ]);
});

test.each([
    ['A,,8.25', 'missingPosition'],
    ['A,0,0', 'missingPosition'],
    ['A', 'missingPosition'],
    ['A,n/a,8.25', 'unreadablePosition'],
    ['A,46.500.123,8.25', 'unreadablePosition'],
    ['A,(33.85),151.2', 'unreadablePosition'],
    ['A,91,8.25', 'positionOutOfRange'],
    ['A,46,5,8,25', 'tooManyCells'],
])('skips the row %s as %s, with its spreadsheet row number', (row, reason) => {
    expect(parseCsv(`name,lat,lon\n\n${row}`)).toEqual({
        spots: [],
        skippedRows: [{ rowNumber: 3, name: 'A', reason }],
    });
});

test('skips unquoted decimal commas that spill into empty columns', () => {
    expect(parseCsv('name,lat,lon,note,tag\nA,46,5,8,25,,').skippedRows[0].reason).toBe(
        'tooManyCells',
    );
});

test.each([
    ['Name,East,North\nBern,600351,200193', 'missingCoordinateColumns', null],
    ['46.5,8.25,Bern', 'missingCoordinateColumns', null],
    ['lat,lon,Latitude\n46.5,8.25,47', 'ambiguousCoordinateColumns', 1],
    ['name,lat,lon\nA,1,2\n"B,3,4\nC,5,6', 'unbalancedQuote', 3],
])('refuses %j as %s', (text, code, rowNumber) => {
    expect(() => parseCsv(text)).toThrow(expect.objectContaining({ code, rowNumber }));
});

test('reads back any rows in any dialect', () => {
    const spotArbitrary = fc.record({
        name: fc.stringMatching(/^[A-Zé0][a-zü,;"'|0-9]{0,30}$/),
        lat: fc.double({ min: 1e-9, max: 90, noNaN: true }),
        lon: fc.double({ min: -180, max: -1e-9, noNaN: true }),
    });
    const dialectArbitrary = fc.record({
        delimiter: fc.constantFrom(',', ';', '\t', '|'),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
        columns: fc.shuffledSubarray(['name', 'lat', 'lon'], { minLength: 3 }),
    });
    const property = fc.property(
        fc.array(spotArbitrary, { minLength: 1 }),
        dialectArbitrary,
        fc.constantFrom('.', ','),
        (spots, dialect, decimalMark) => {
            const formatNumber = (value: number) => String(value).replace('.', decimalMark);
            const rows = spots.map(({ name, lat, lon }) => ({
                name,
                lat: formatNumber(lat),
                lon: formatNumber(lon),
            }));
            expect(parseCsv(Papa.unparse(rows, dialect)).spots).toMatchObject(spots);
        },
    );
    fc.assert(property, { seed: 1 });
});
