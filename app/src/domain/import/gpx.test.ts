import { parseText } from '../../../../dev/testing/transferFiles';

const parseGpx = (body: string) =>
    parseText(
        'spots.gpx',
        `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`,
    );
const parseWaypoint = (body: string) =>
    parseGpx(`<wpt lat="46.5" lon="8.25">${body}</wpt>`).spots[0];

test('reads the fields of a waypoint', () => {
    const body =
        '<time>2024-05-02T10:00:00Z</time><name>Past&#233;is &amp; tea</name><cmt>Early</cmt><desc>Warm</desc><type>canoeing</type>';
    expect(parseWaypoint(body)).toEqual({
        rowNumber: 1,
        name: 'Pastéis & tea',
        lat: 46.5,
        lon: 8.25,
        note: 'Warm\n\nEarly',
        activityId: 'canoeing',
        createdAt: 1714644000000,
        rating: null,
        unreadFields: [],
        truncatedFields: [],
    });
});

test('ignores track and route points', () => {
    const body =
        '<rte><rtept lat="1" lon="2"/></rte><trk><trkseg><trkpt lat="3" lon="4"/></trkseg></trk><wpt lat="5" lon="6"/>';
    expect(parseGpx(body)).toMatchObject({ spots: [{ lat: 5, lon: 6 }], skippedRows: [] });
});

test('reads the waypoints after a track whose end tag contains whitespace', () => {
    expect(parseGpx('<trk><trkseg></trkseg\n></trk><wpt lat="5" lon="6"/>').spots).toHaveLength(1);
});

test('keeps track markup inside CDATA as text', () => {
    expect(parseWaypoint('<name><![CDATA[a <trkseg> b]]></name>').name).toBe('a <trkseg> b');
});

test('reads elements with a namespace prefix', () => {
    const text =
        '<g:gpx xmlns:g="urn:gpx"><g:wpt lat="1" lon="2"><g:name>Col</g:name></g:wpt></g:gpx>';
    expect(parseText('spots.gpx', text).spots[0].name).toBe('Col');
});

test('does not take the name from a nested element', () => {
    expect(parseWaypoint('<extensions><name>Owner</name></extensions>').name).toBe('Spot 1');
});

test('reads decimal commas in full', () => {
    expect(parseGpx('<wpt lat="46,5" lon="8,25"/>').spots).toMatchObject([
        { lat: 46.5, lon: 8.25 },
    ]);
});

test('reports a waypoint with an empty latitude', () => {
    expect(parseGpx('<wpt lat="" lon="8"><name>Col</name></wpt>').skippedRows).toEqual([
        { rowNumber: 1, name: 'Col', reason: 'missingPosition' },
    ]);
});

test('drops a description that repeats the name', () => {
    expect(parseWaypoint('<name>5066</name><cmt>5066</cmt><desc>5066</desc>').note).toBeNull();
});

test('reports a long name and keeps all of it in the note', () => {
    expect(parseWaypoint(`<name>${'a'.repeat(81)}</name>`)).toMatchObject({
        name: `${'a'.repeat(79)}…`,
        note: 'a'.repeat(81),
        truncatedFields: ['name'],
    });
});

test('reports a long note and does not split its last character', () => {
    expect(parseWaypoint(`<desc>${'🌲'.repeat(1001)}</desc>`)).toMatchObject({
        note: `${'🌲'.repeat(999)}…`,
        truncatedFields: ['note'],
    });
});

test('refuses a user-defined entity without expanding it', () => {
    const text =
        '<!DOCTYPE gpx [<!ENTITY a "text">]><gpx><wpt lat="1" lon="2"><name>&a;</name></wpt></gpx>';
    expect(() => parseText('spots.gpx', text)).toThrow(
        expect.objectContaining({ code: 'malformedFile' }),
    );
});

test('refuses a file truncated at any offset', () => {
    const text =
        '<gpx><wpt lat="1" lon="2"><name>A</name></wpt><trk><trkseg><trkpt/></trkseg></trk></gpx>';
    for (let length = 1; length < text.length; length += 1) {
        expect(() => parseText('spots.gpx', text.slice(0, length))).toThrow(
            expect.objectContaining({ code: 'malformedFile' }),
        );
    }
});
