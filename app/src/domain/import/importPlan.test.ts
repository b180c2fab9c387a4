import { parseText, SNAPSHOT } from '../../../../dev/testing/transferFiles';
import { planImport } from './importPlan';

const EMPTY_JOURNAL = { spots: [], visits: [] };
const [LAKE] = SNAPSHOT.spots;
const SNAPSHOT_SPOTS = parseText('journal.json', JSON.stringify(SNAPSHOT)).spots;

const parseRows = (...rows: string[]) =>
    parseText('spots.csv', ['name,lat,lon', ...rows].join('\n')).spots;

test('keeps two places with one name', () => {
    expect(
        planImport(parseRows('Spring,46.5,8.25', 'Spring,46.6,8.25'), EMPTY_JOURNAL).newSpots,
    ).toHaveLength(2);
});

test('lists a repeated row as a duplicate', () => {
    expect(
        planImport(parseRows('Spring,46.5,8.25', 'Spring,46.5,8.25'), EMPTY_JOURNAL),
    ).toMatchObject({
        newSpots: [{ rowNumber: 2 }],
        duplicateSpots: [{ rowNumber: 3 }],
    });
});

test('matches a saved spot despite case and rounding', () => {
    expect(planImport(parseRows('LAC DE TANEY,46.3447001,6.8393999'), SNAPSHOT).newSpots).toEqual(
        [],
    );
});

test('matches a renamed and moved spot by its id', () => {
    const journal = { spots: [{ ...LAKE, name: 'Renamed', lat: 1 }], visits: [] };
    expect(planImport(SNAPSHOT_SPOTS, journal).duplicateSpots).toMatchObject([
        { name: 'Lac de Taney' },
    ]);
});

test('adds the visits of a duplicate to the saved spot', () => {
    const journal = { spots: [{ ...LAKE, id: 'other' }], visits: [] };
    expect(planImport(SNAPSHOT_SPOTS, journal).addedVisits).toMatchObject([
        { spotId: 'other', note: 'Midnight swim' },
    ]);
});

test('matches a spot that received the visits earlier and was then renamed', () => {
    const journal = {
        spots: [{ ...LAKE, id: 'other', name: 'Renamed' }],
        visits: [{ ...SNAPSHOT.visits[0], spotId: 'other' }],
    };
    expect(planImport(SNAPSHOT_SPOTS, journal)).toMatchObject({
        duplicateSpots: [{ name: 'Lac de Taney' }],
        addedVisits: [],
    });
});

test('adds nothing from a snapshot of the same journal', () => {
    expect(planImport(SNAPSHOT_SPOTS, SNAPSHOT)).toMatchObject({ newSpots: [], addedVisits: [] });
});
