import { screen, waitFor } from '@testing-library/react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import {
    pressControl,
    renderSpotDetail,
    renderSpotList,
} from '../../../../dev/testing/journalSteps';
import {
    buildPhotos,
    offsetPosition,
    ORIGIN,
    toFakePhoto,
} from '../../../../dev/testing/photoLibraries';
import { runScan } from '../../../../dev/testing/runScan';
import { loadSpotDetail } from '../../services/spot.service';
import { loadReviewedSuggestions } from '../../services/suggestion.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
    context.photoLibrary.setPhotos(buildPhotos('lake', ORIGIN, 5, 2).map(toFakePhoto));
});

async function openDiscovery() {
    await renderSpotList(context);
    await pressControl('Scan my photos');
}

describe('PhotoDiscoveryScreen', () => {
    it('scans after the user has granted access from the explanation', async () => {
        context.photoLibrary.permission = 'undetermined';
        await openDiscovery();
        await pressControl('Continue');
        expect(await screen.findByText('1–2 July 2020')).toBeOnTheScreen();
    });

    it('scans the photos that the user adds to a limited selection', async () => {
        context.photoLibrary.permission = 'limited';
        context.photoLibrary.selectedCount = 2;
        await openDiscovery();
        await screen.findByRole('button', { name: /^Accept, 2 photos/ });
        await pressControl('Choose more photos');
        expect(await screen.findByRole('button', { name: /^Accept, 5 photos/ })).toBeOnTheScreen();
    });

    it('brings a dismissed suggestion back on undo', async () => {
        await openDiscovery();
        await pressControl(/^Dismiss, /);
        await screen.findByText('You’re all caught up');
        await pressControl('Undo');
        expect(await screen.findByText('1–2 July 2020')).toBeOnTheScreen();
    });

    it.each([
        [200, 1],
        [400, 2],
    ])('with %d ms between two taps dismisses %d suggestion(s)', async (intervalMs, count) => {
        const photos = [
            ...buildPhotos('lake', ORIGIN, 5),
            ...buildPhotos('summit', offsetPosition(ORIGIN, 5000), 3),
        ];
        context.photoLibrary.setPhotos(photos.map(toFakePhoto));
        await openDiscovery();
        await pressControl(/^Dismiss, 5 photos/);
        context.clock.advanceTime(intervalMs);
        await pressControl(/^Dismiss, 3 photos/);
        expect(await loadReviewedSuggestions(context)).toHaveLength(count);
    });

    it('links to the settings when the system withholds locations', async () => {
        context.photoLibrary.isLocationDenied = true;
        const openSettings = jest.spyOn(context.systemLinks, 'openSettings');
        await openDiscovery();
        await screen.findByText('Photo locations are hidden');
        await pressControl('Open settings');
        expect(openSettings).toHaveBeenCalledTimes(1);
    });

    it('retries a failed scan', async () => {
        jest.spyOn(context.photoLibrary, 'listAssets').mockRejectedValueOnce(
            new Error('Query failed'),
        );
        await openDiscovery();
        await screen.findByText('The scan could not finish');
        await pressControl('Try again');
        expect(await screen.findByText('Library scanned')).toBeOnTheScreen();
    });

    it('opens Premium instead of the form when the free journal is full', async () => {
        await Promise.all(Array.from({ length: 30 }, () => addSpot(context)));
        await openDiscovery();
        await pressControl(/^Accept, /);
        expect(await screen.findByText('Room for every spot')).toBeOnTheScreen();
    });
});

describe('PhotoDaysCard', () => {
    it('adds every photo day as a visit in one tap', async () => {
        const spotId = await addSpot(context, ORIGIN);
        await runScan(context);
        await renderSpotDetail(context);
        await pressControl('Add as 2 visits');
        await waitFor(() => expect(screen.queryByText('You were here on these days')).toBeNull());
        expect((await loadSpotDetail(context, spotId))?.visits).toHaveLength(2);
    });
});
