import { screen } from '@testing-library/react-native';

import { addPhotoFiles, addSpot, addVisit } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import {
    pressControl,
    renderSpotDetail,
    renderSpotList,
} from '../../../../dev/testing/journalSteps';
import { deleteSpot } from '../../services/spot.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

test('the timeline reveals the visits before the latest three on request', async () => {
    const spotId = await addSpot(context);
    for (const month of ['05', '06', '07', '08']) {
        await addVisit(context, spotId, { visitedAt: Date.parse(`2026-${month}-24T09:00`) });
    }
    await renderSpotDetail(context);
    expect(screen.queryByText('24 May 2026')).toBeNull();

    await pressControl('Show 1 earlier visit');

    expect(screen.getByText('24 May 2026')).toBeOnTheScreen();
});

test('the heart makes the spot a favourite', async () => {
    await addSpot(context);
    await renderSpotDetail(context);

    await pressControl('Add to favourites');

    expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

test('removing the only photo closes the viewer and deletes its files', async () => {
    await addSpot(context, { media: await addPhotoFiles(context, 1) });
    await renderSpotDetail(context);
    await pressControl('Photo 1 of 1');
    await pressControl('Remove');
    await screen.findByText('Remove this photo?');

    await pressControl('Remove');

    expect(await screen.findByRole('button', { name: 'Log visit' })).toBeOnTheScreen();
    expect(context.documents.listPaths()).toEqual([]);
});

test('a spot that no longer exists shows an explanation', async () => {
    const spotId = await addSpot(context);
    await renderSpotList(context);
    await deleteSpot(context, spotId);

    await pressControl(/^Two Heron Cove/);

    expect(await screen.findByText('This spot no longer exists')).toBeOnTheScreen();
});
