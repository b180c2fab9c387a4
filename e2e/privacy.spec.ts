import { projectPosition, TILE_SIZE } from '../app/src/domain/map/mercator';
import { buildCsv } from '../dev/testing/transferFiles';
import { getSuggestionButtons } from './support/discoverySteps';
import { expect, test } from './support/fixtures';
import {
    createSpot,
    fillSpotForm,
    logVisit,
    PHOTO_PATH,
    saveSpotForm,
    VIDEO_PATH,
} from './support/journalSteps';
import { panMap, showSpotOnMap } from './support/mapSteps';
import type { PreviewApp } from './support/PreviewApp';
import { deleteAllData, openSettings } from './support/settingsSteps';
import {
    chooseImportActivity,
    includeLocation,
    receiveSharedFile,
    restoreArchive,
    startImport,
} from './support/transferSteps';
import { openWorld } from './support/worldSteps';

const OUTDOOR_TILE_REQUEST = /^GET https:\/\/tile\.opentopomap\.org\/(\d+)\/(\d+)\/(\d+)\.png$/;
const SCREEN_SIZE = { width: 390, height: 844 };
const PAN_DISTANCE = 150;
/** The centres of the maps that the test opens: the photos' position and the device's. */
const MAP_CENTERS = [
    { lat: 46.7343, lon: 8.0232 },
    { lat: 46.6021, lon: 8.229 },
];

test.use({ viewport: SCREEN_SIZE });

/** Returns whether `request` is for a tile that overlaps a screen around one of `MAP_CENTERS`. */
function isViewportTileRequest(request: string) {
    const [z, x, y] = OUTDOOR_TILE_REQUEST.exec(request)?.slice(1).map(Number) ?? [];
    return MAP_CENTERS.map(projectPosition).some((center) => {
        const offsetX = Math.abs(x + 0.5 - center.x * 2 ** z) * TILE_SIZE;
        const offsetY = Math.abs(y + 0.5 - center.y * 2 ** z) * TILE_SIZE;
        return (
            offsetX < (SCREEN_SIZE.width + TILE_SIZE) / 2 + PAN_DISTANCE &&
            offsetY < (SCREEN_SIZE.height + TILE_SIZE) / 2
        );
    });
}

async function visitScreensWithoutMap(app: PreviewApp) {
    await app.open({ onboarded: '0' });
    await app.pressButton('Skip');

    await openWorld(app, { world: '3,4', photos: 'single' });
    await app.pressButton(app.t('world.share'));
    await receiveSharedFile(app, 'Share card');
    await app.pressButton('Close');

    await app.openTab('memories');
    await app.openTab('profile');
    await app.pressButton(new RegExp(app.t('profile.yearInReview.title')));
    await receiveSharedFile(app, 'Share card');
    await app.pressButton('Close');
    await app.pressButton(/^Trophies,/);
    await app.pressButton('Back');
    await app.pressButton('Premium');
    await app.pressButton('Close');

    await openSettings(app);
    await app.page.getByRole('switch', { name: 'Memory notifications' }).click();
    await app.pressButton('Export journal');
    const archive = await receiveSharedFile(app, 'Export as ZIP');
    for (const format of ['JSON', 'GPX']) {
        await app.page.getByRole('radio', { name: format }).click();
        await receiveSharedFile(app, `Export as ${format}`);
    }
    await app.pressButton('Back');
    await restoreArchive(app, archive.content);
    await startImport(app, 'places.csv', buildCsv(3));
    await chooseImportActivity(app);
    await app.pressButton('Import 3 spots');
    await expect(app.getButton('Import 3 spots')).toBeHidden();

    await app.open({ photos: 'single' });
    await app.openTab('spots');
    await app.pressButton('Scan my photos');
    await expect(getSuggestionButtons(app, 'accept')).toBeVisible();
}

async function visitScreensWithMap(app: PreviewApp) {
    await getSuggestionButtons(app, 'accept').click();
    await fillSpotForm(app, { name: 'Giessbach Falls' });
    await saveSpotForm(app);
    await app.restart();

    await createSpot(app, { name: 'Hollin Veil Falls', mediaPaths: [PHOTO_PATH, VIDEO_PATH] });
    await logVisit(app, { note: 'Mist until ten' });
    await app.pressButton('Share');
    await includeLocation(app);
    await receiveSharedFile(app, 'Share card');
    await app.pressButton('Close');
    await app.pressButton('Compass');
    await app.pressButton('Back');
    await showSpotOnMap(app);
    await panMap(app, -PAN_DISTANCE, 0);
}

function describeRequests(app: PreviewApp) {
    return app.requests.map((request) => `${request.method()} ${request.url()}`);
}

test('with backup off, the only requests are for the tiles of a map on screen', async ({ app }) => {
    test.slow();

    await visitScreensWithoutMap(app);
    expect(describeRequests(app)).toEqual([]);

    await visitScreensWithMap(app);
    await openSettings(app);
    await deleteAllData(app);
    const requests = describeRequests(app);
    expect(requests).not.toEqual([]);
    expect(requests.filter((request) => !isViewportTileRequest(request))).toEqual([]);
    expect(app.webSocketUrls).toEqual([]);
});
