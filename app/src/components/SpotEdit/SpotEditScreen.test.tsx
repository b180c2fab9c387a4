import { screen, waitFor } from '@testing-library/react-native';

import { addMediaSource, addPhotoFiles, addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import {
    enterText,
    loadNewestSpot,
    pressControl,
    quitApp,
    renderSpotDetail,
    renderSpotList,
} from '../../../../dev/testing/journalSteps';
import { loadDraft } from '../../services/draft.service';

const NEW_SPOT = { form: 'spot', spotId: null } as const;

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function fillNewSpot() {
    await renderSpotList(context);
    await pressControl('Spot here');
    await enterText('Name', 'Tansy Hollow');
    await pressControl(/Choose an activity/);
    await pressControl('Mushroom picking', 'radio');
    await waitFor(() => expect(screen.queryByText('Family')).toBeNull());
}

async function attachPhoto() {
    context.mediaPicker.selection = [await addMediaSource(context)];
    await pressControl('Add photos or videos');
    await screen.findByLabelText('Remove: Photo 1 of 1');
}

test('an invalid field shows its error and keeps the other values', async () => {
    await fillNewSpot();
    await enterText('Coordinates', '91, 8');

    await pressControl('Save spot');

    expect(await screen.findByText('Latitude must be between −90 and 90')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tansy Hollow');
});

test('a video over 3 minutes is refused by name and the rest of the pick is kept', async () => {
    await fillNewSpot();
    context.mediaPicker.selection = [
        await addMediaSource(context, { kind: 'video', fileName: 'descent.mov', durationS: 181 }),
        await addMediaSource(context),
    ];

    await pressControl('Add photos or videos');

    expect(await screen.findByText('Longer than 3 minutes: descent.mov')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Remove: Photo 1 of 1')).toBeOnTheScreen();
});

test('the 51st item of a spot and its visits is refused by name', async () => {
    const spotId = await addSpot(context);
    await addVisit(context, spotId, { media: await addPhotoFiles(context, 49) });
    await renderSpotDetail(context);
    await pressControl('Edit');
    context.mediaPicker.selection = [
        await addMediaSource(context),
        await addMediaSource(context, { fileName: 'IMG_0051.heic' }),
    ];

    await pressControl('Add photos or videos');

    expect(
        await screen.findByText('Over the limit of 50 per spot: IMG_0051.heic'),
    ).toBeOnTheScreen();
});

test('the temporary copies of the picker are released after copying', async () => {
    await fillNewSpot();

    await attachPhoto();

    await waitFor(() => expect(context.mediaPicker.releasedSources).toHaveLength(1));
});

test('saving waits for a copy until the user stops it', async () => {
    await fillNewSpot();
    jest.spyOn(context.mediaProcessor, 'convertImage').mockReturnValue(new Promise(() => {}));
    context.mediaPicker.selection = [await addMediaSource(context), await addMediaSource(context)];
    await pressControl('Add photos or videos');
    expect(await screen.findByRole('button', { name: 'Copying 1 of 2…' })).toBeDisabled();

    await pressControl('Stop');

    expect(await screen.findByRole('button', { name: 'Save spot' })).toBeEnabled();
});

test('saving waits while the picker loads the selection', async () => {
    await fillNewSpot();
    jest.spyOn(context.mediaPicker, 'pickMedia').mockReturnValue(new Promise(() => {}));

    await pressControl('Add photos or videos');

    expect(screen.getByRole('button', { name: 'Loading your selection…' })).toBeDisabled();
});

test('closing an unchanged form during a copy asks first', async () => {
    await renderSpotList(context);
    await pressControl('Spot here');
    jest.spyOn(context.mediaProcessor, 'convertImage').mockReturnValue(new Promise(() => {}));
    context.mediaPicker.selection = [await addMediaSource(context)];
    await pressControl('Add photos or videos');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding a changed form deletes its draft and its files', async () => {
    await fillNewSpot();
    await attachPhoto();

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(context.documents.listPaths()).toEqual([]));
    expect(await loadDraft(context, NEW_SPOT)).toBeNull();
});

test('a draft is offered after a restart and saves with its photo', async () => {
    await fillNewSpot();
    await attachPhoto();
    await quitApp();

    await renderSpotList(context);
    await pressControl('Continue');
    await pressControl('Save spot');

    await screen.findByTestId('celebration');
    expect(await loadNewestSpot(context)).toMatchObject({
        spot: { name: 'Tansy Hollow', lat: 46.6021, source: 'here' },
        media: [{ kind: 'photo' }],
    });
    expect(context.documents.listPaths()).toHaveLength(2);
});

test('a draft that cannot be read is restored by a retry', async () => {
    await fillNewSpot();
    await quitApp();
    await renderSpotList(context);
    await screen.findByRole('button', { name: 'Continue' });
    const driver = await context.openSqlDriver();
    jest.spyOn(driver, 'queryRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await pressControl('Continue');

    await pressControl('Try again');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tansy Hollow');
});

test('opening the form hides the draft reminder', async () => {
    await fillNewSpot();
    await quitApp();
    await renderSpotList(context);
    await screen.findByRole('button', { name: 'Continue' });

    await pressControl('Spot here');

    await screen.findByRole('button', { name: 'Finish that spot' });
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('saving leaves no draft', async () => {
    await fillNewSpot();

    await pressControl('Save spot');

    await screen.findByTestId('celebration');
    expect(await loadDraft(context, NEW_SPOT)).toBeNull();
});

test('reaching the spot limit while the form is open leads to Premium and keeps the form', async () => {
    await fillNewSpot();
    for (let index = 0; index < 30; index += 1) {
        await addSpot(context);
    }

    await pressControl('Save spot');
    await screen.findByText('Fernmark Premium');
    await pressControl('Close');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tansy Hollow');
});

test('an edit appears in the detail screen', async () => {
    await addSpot(context);
    await renderSpotDetail(context);
    await pressControl('Edit');
    await enterText('Name', 'Three Heron Cove');

    await pressControl('Save spot');

    expect(await screen.findByRole('heading', { name: 'Three Heron Cove' })).toBeOnTheScreen();
});

test('discarding an edit keeps a photo that was removed in the form', async () => {
    await addSpot(context, { media: await addPhotoFiles(context, 1) });
    await renderSpotDetail(context);
    await pressControl('Edit');
    await pressControl('Remove: Photo 1 of 1');

    await pressControl('Close');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(context.documents.listPaths()).toHaveLength(2);
});
