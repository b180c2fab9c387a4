import { screen } from '@testing-library/react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { pressControl, renderSpotDetail } from '../../../../dev/testing/journalSteps';

async function renderCard() {
    const context = await createTestContext();
    await addSpot(context);
    await renderSpotDetail(context);
    return context;
}

test('the mini-map requests only the tiles that it shows', async () => {
    const { tileCache } = await renderCard();
    expect(tileCache.requestedUrls).toEqual([
        'https://tile.opentopomap.org/14/8566/5787.png',
        'https://tile.opentopomap.org/14/8567/5787.png',
        'https://tile.opentopomap.org/14/8566/5788.png',
        'https://tile.opentopomap.org/14/8567/5788.png',
    ]);
});

test('copies the coordinates', async () => {
    const { system } = await renderCard();
    await pressControl('Copy');
    expect(system.copiedText).toBe('46.61840, 8.24170');
});

test('hands the position to the maps app only after a confirmation', async () => {
    const { system } = await renderCard();
    await pressControl('Open in maps');
    expect(system.openedUrls).toEqual([]);
    await pressControl('Open');
    expect(system.openedUrls).toEqual([expect.stringContaining('46.618400,8.241700')]);
});

test('says so when the phone has no maps app', async () => {
    const { system } = await renderCard();
    jest.spyOn(system, 'openUrl').mockRejectedValue(new Error('No activity found'));
    await pressControl('Open in maps');
    await pressControl('Open');
    expect(await screen.findByText(/^No maps app was found/)).toBeOnTheScreen();
});
