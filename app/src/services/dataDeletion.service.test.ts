import { addPhotoFiles, addSpot, addVisit } from '../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { buildPhotos, ORIGIN, toFakePhoto } from '../../../dev/testing/photoLibraries';
import { runScan } from '../../../dev/testing/runScan';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { deleteAllData } from './dataDeletion.service';
import { saveDraft } from './draft.service';

let context: TestContext;

beforeAll(async () => {
    context = await createTestContext({ language: 'de', lastPosition: ORIGIN });
    await addVisit(context, await addSpot(context, { media: await addPhotoFiles(context, 1) }));
    await saveDraft(
        context,
        { form: 'spot', spotId: null },
        { media: await addPhotoFiles(context, 1) },
    );
    context.photoLibrary.setPhotos(buildPhotos('lake', ORIGIN, 2).map(toFakePhoto));
    await runScan(context);
    await context.cache.writeBytes('card.png', new Uint8Array(1));
    await context.tokenStore.writeToken('token');

    await deleteAllData(context);
});

it.each(['spots', 'visits', 'media', 'drafts', 'scannedPhotos', 'progress', 'trophyUnlocks'])(
    'empties the table %s',
    async (table) => {
        const driver = await context.openSqlDriver();
        expect(await driver.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
    },
);

it('deletes the media and the cached files', () => {
    expect([...context.documents.listPaths(), ...context.cache.listPaths()]).toEqual([]);
});

it('resets the settings', () => {
    expect(context.settings.get()).toEqual(DEFAULT_SETTINGS);
});

it('deletes the sign-in token', async () => {
    expect(await context.tokenStore.readToken()).toBeNull();
});

it('keeps the library originals', () => {
    expect(context.disk.listUris('file:///library/')).toHaveLength(2);
});
