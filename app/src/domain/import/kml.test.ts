import { parseText } from '../../../../dev/testing/transferFiles';

const parsePlacemark = (body: string) =>
    parseText(
        'spots.kml',
        `<kml xmlns="http://www.opengis.net/kml/2.2"><Folder><Placemark>${body}</Placemark></Folder></kml>`,
    );
const formatPoint = (coordinates: string) =>
    `<Point><coordinates>${coordinates}</coordinates></Point>`;
const LINE = '<LineString><coordinates>1,2 3,4</coordinates></LineString>';

test('reads longitude first, from the point and not from the camera', () => {
    const camera = '<LookAt><longitude>1</longitude><latitude>2</latitude></LookAt>';
    expect(
        parsePlacemark(`<name>Col</name>${camera}${formatPoint('\n 8.25, 46.5, 2100 ')}`).spots,
    ).toMatchObject([{ name: 'Col', lat: 46.5, lon: 8.25 }]);
});

test('reads every point of a multi-geometry', () => {
    const { spots } = parsePlacemark(
        `<MultiGeometry>${LINE}${formatPoint('5,6')}${formatPoint('7,8')}</MultiGeometry>`,
    );
    expect(spots).toMatchObject([
        { lat: 6, lon: 5 },
        { lat: 8, lon: 7 },
    ]);
});

test('converts an HTML description to text', () => {
    const description = '<description><![CDATA[<div>Cold <b>water</b></div>]]></description>';
    expect(parsePlacemark(description + formatPoint('5,6')).spots[0].note).toBe('Cold water');
});

test.each([
    [LINE, 'notAPoint'],
    ['<address>Bern</address>', 'missingPosition'],
    [formatPoint('8.25,,80'), 'missingPosition'],
    [formatPoint('8,25,46,5'), 'unreadablePosition'],
])('skips %s as %s', (body, reason) => {
    expect(parsePlacemark(body)).toEqual({
        spots: [],
        skippedRows: [{ rowNumber: 1, name: null, reason }],
    });
});
