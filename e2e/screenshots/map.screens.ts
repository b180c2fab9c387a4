import { expect } from '../support/fixtures';
import { createSpot, fillSpotForm, openSpot, startSpot } from '../support/journalSteps';
import {
    openCountryList,
    openLayerPicker,
    openMap,
    panMap,
    showSpotOnMap,
    waitForTiles,
} from '../support/mapSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { openSettings } from '../support/settingsSteps';

type DeviceOptions = Parameters<PreviewApp['setOptions']>[0];

const SPOT = { name: 'Hollin Veil Falls' };
const NEARBY_POSITION = '46.5952, 8.2171';

async function startOnMap(app: PreviewApp, options: DeviceOptions = {}): Promise<void> {
    await app.open(options);
    await openMap(app);
}

async function saveSpot(app: PreviewApp): Promise<void> {
    await createSpot(app, SPOT);
    await expect(app.getText(app.t('spotEdit.saved'))).toBeHidden();
}

/** Saves a spot with working location, then opens its compass on the changed device. */
async function openCompass(app: PreviewApp, options: DeviceOptions): Promise<void> {
    await app.open();
    await saveSpot(app);
    await app.setOptions({ position: NEARBY_POSITION, date: '2026-10-17T11:00', ...options });
    await app.pressButton(app.t('directions.compass.title'));
}

async function showSunTimes(app: PreviewApp, options: DeviceOptions): Promise<void> {
    await app.open(options);
    await saveSpot(app);
    await app.setOptions({ position: NEARBY_POSITION });
    await app
        .getText(app.t('directions.sun.title'))
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineScreens('map', {
    empty: (app) => startOnMap(app),
    full: (app) => startOnMap(app, { demo: '1' }),
    selected: async (app) => {
        await app.open({ demo: '1', position: '46.7365, 8.0365', accuracy: '120' });
        await openSpot(app, 'Two Heron Cove');
        await showSpotOnMap(app);
    },
    samePosition: async (app) => {
        await app.open();
        await createSpot(app, SPOT);
        await app.pressButton(app.t('common.back'));
        await createSpot(app, { name: 'Two Heron Cove', activityId: 'canoeing' });
        await app.pressButton(app.t('common.back'));
        await openMap(app);
        await app.pressButton(app.t('common.spotCount', { count: 2 }));
    },
    offline: async (app) => {
        await startOnMap(app, { demo: '1' });
        await app.setOptions({ network: 'airplane' });
        await panMap(app, 150, 0);
        await panMap(app, 150, 0);
    },
    outsideCoverage: async (app) => {
        await startOnMap(app);
        await app.page.getByRole('radio', { name: app.t('map.countries.FR') }).click();
        await app.pressButton(app.t('map.locate'));
        await waitForTiles(app);
    },
    locationDenied: async (app) => {
        await startOnMap(app, { location: 'denied' });
        await app.pressButton(app.t('map.locate'));
    },
    attribution: async (app) => {
        await startOnMap(app);
        await app.page.getByRole('radio', { name: app.t('map.layerTitles.aerial') }).click();
        await app.pressButton(/EOxCloudless/);
    },
    missingKey: async (app) => {
        await app.open({ mapsKey: '0' });
        await app.openTab('map');
    },
    pickerLocked: async (app) => {
        await startOnMap(app);
        await openLayerPicker(app);
    },
    countriesLocked: async (app) => {
        await startOnMap(app);
        await openCountryList(app);
    },
    countries: async (app) => {
        await startOnMap(app, { premium: '1' });
        await openCountryList(app);
    },
    positionPicker: async (app) => {
        await app.open({ accuracy: '140' });
        await startSpot(app);
        await fillSpotForm(app, SPOT);
        await app.pressButton(app.t('spotEdit.adjustLabel'));
        await waitForTiles(app);
    },
    cache: async (app) => {
        await startOnMap(app);
        await openSettings(app);
        await app.getText(app.t('map.cache.clear')).scrollIntoViewIfNeeded();
    },
    sunTimes: (app) => showSunTimes(app, {}),
    polarNight: (app) => showSunTimes(app, { position: '69.65, 18.96', date: '2026-12-21T12:00' }),
    compass: (app) => openCompass(app, { heading: '20' }),
    compassArrived: (app) => openCompass(app, { position: '46.60205, 8.229' }),
    compassNoSensor: (app) => openCompass(app, { heading: '', gps: 'staleFix' }),
    compassLoading: (app) => openCompass(app, { gps: 'noSignal' }),
    compassDenied: async (app) => {
        await openCompass(app, { location: 'denied' });
        await expect(app.getButton(app.t('common.openSettings'))).toBeVisible();
    },
});
