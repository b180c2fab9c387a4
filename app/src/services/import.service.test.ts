import { addSpot } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { buildCsv, SNAPSHOT } from '../../../dev/testing/transferFiles';
import { type ImportPreview, importSpots, previewImport } from './import.service';
import { createSnapshot } from './snapshot.service';

async function previewText(context: TestContext, text: string) {
    return previewImport(
        context,
        await context.documentPicker.createDocument('spots', Buffer.from(text)),
    );
}

function importPreview(
    context: TestContext,
    preview: ImportPreview,
    onProgress?: (progress: number) => void,
) {
    return importSpots(context, {
        preview,
        selectedSpots: preview.newSpots,
        defaultActivityId: 'campfire',
        onProgress,
    });
}

async function importText(context: TestContext, text: string) {
    return importPreview(context, await previewText(context, text));
}

test('a preview writes no row and keeps no file', async () => {
    const context = await createTestContext();
    await previewText(context, buildCsv(2));
    expect([(await createSnapshot(context)).spots, context.disk.listUris('')]).toEqual([[], []]);
});

test('refuses an oversized file and deletes its copy without reading it', async () => {
    const context = await createTestContext();
    const document = await context.documentPicker.createDocument('large.gpx', new Uint8Array(1));
    const readBytes = jest.spyOn(context.cache, 'readBytes');
    await expect(previewImport(context, { ...document, byteCount: 3e9 })).rejects.toMatchObject({
        code: 'fileTooLarge',
    });
    expect(readBytes).not.toHaveBeenCalled();
    expect(context.disk.listUris('')).toEqual([]);
});

test('uses the chosen activity only where the file names none', async () => {
    const context = await createTestContext();
    await importText(
        context,
        '<gpx><wpt lat="1" lon="2"/><wpt lat="3" lon="4"><type>sailing</type></wpt></gpx>',
    );
    const { spots } = await createSnapshot(context);
    expect(spots.map((spot) => spot.activityId).sort()).toEqual(['campfire', 'sailing']);
});

test('stores the date and rating of a CSV row', async () => {
    const context = await createTestContext();
    await importText(context, 'lat,lon,date,rating\n45,7,2024-05-02T10:00:00Z,4');
    expect((await createSnapshot(context)).spots).toMatchObject([
        { createdAt: 1714644000000, rating: 4 },
    ]);
});

test('merges a snapshot with its visits and without its media', async () => {
    const context = await createTestContext();
    await addSpot(context);
    await importText(context, JSON.stringify(SNAPSHOT));
    expect(await createSnapshot(context)).toMatchObject({
        spots: [
            { name: 'Lac de Taney', rating: 5, favourite: true, coverMediaId: null },
            { name: '007' },
            { name: 'Two Heron Cove' },
        ],
        visits: [{ localDate: '2026-06-15', note: 'Midnight swim' }],
        media: [],
    });
});

describe.each([
    ['CSV', buildCsv(30)],
    ['snapshot', JSON.stringify(SNAPSHOT)],
])('a %s file', (_, text) => {
    test('adds nothing the second time', async () => {
        const context = await createTestContext();
        const preview = await previewText(context, text);
        await importPreview(context, preview);
        expect(await importPreview(context, preview)).toMatchObject({
            spotCount: 0,
            visitCount: 0,
        });
    });

    test('earns no XP', async () => {
        const context = await createTestContext({ premium: true });
        context.clock.setTime('2026-06-16T12:00');
        await importText(context, text);
        expect((await createSnapshot(context)).progress.xp).toBe(0);
    });
});

test('checks the free limit again in the transaction', async () => {
    const context = await createTestContext();
    const preview = await previewText(context, buildCsv(30));
    await addSpot(context);
    await expect(importPreview(context, preview)).rejects.toMatchObject({
        code: 'spotLimitReached',
    });
});

test('reports progress per batch', async () => {
    const context = await createTestContext({ premium: true });
    const onProgress = jest.fn();
    await importPreview(context, await previewText(context, buildCsv(500)), onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a failure after the first batch imports nothing', async () => {
    const context = await createTestContext({ premium: true });
    const preview = await previewText(context, buildCsv(500));
    const driver = await context.openSqlDriver();
    const failNextStatement = () =>
        jest.spyOn(driver, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(importPreview(context, preview, failNextStatement)).rejects.toThrow('SQLITE_FULL');
    expect((await createSnapshot(context)).spots).toEqual([]);
});
