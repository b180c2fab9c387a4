import { getSuggestionButtons, openDiscovery, scanPhotos } from '../support/discoverySteps';
import { openSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';

async function startSlowScan(app: PreviewApp): Promise<void> {
    await openDiscovery(app, { photos: 'slow' });
    await getSuggestionButtons(app, 'accept').first().waitFor();
}

async function acceptFirstSuggestion(app: PreviewApp): Promise<void> {
    await scanPhotos(app);
    await getSuggestionButtons(app, 'accept').first().click();
    await app.getText(app.t('discovery.form.pastVisitsHint')).scrollIntoViewIfNeeded();
}

async function openWithDatabase(app: PreviewApp, database: 'stalled' | 'failing'): Promise<void> {
    await app.open();
    await app.openTab('spots');
    await app.setOptions({ database });
    await app.pressButton(app.t('common.scanPhotos'));
}

defineScreens('discovery', {
    notAsked: (app) => openDiscovery(app, { photoAccess: 'undetermined' }),
    denied: (app) => openDiscovery(app, { photoAccess: 'denied' }),
    limited: (app) => scanPhotos(app, { photoAccess: 'limited' }),
    locationDenied: async (app) => {
        await openDiscovery(app, { photos: 'locationDenied' });
        await app.getText(app.t('discovery.locationDenied.title')).waitFor();
    },
    loading: (app) => openWithDatabase(app, 'stalled'),
    error: (app) => openWithDatabase(app, 'failing'),
    scanning: startSlowScan,
    paused: async (app) => {
        await startSlowScan(app);
        await app.pressButton(app.t('common.cancel'));
        await app.getButton(app.t('discovery.scan.resume')).waitFor();
    },
    revoked: async (app) => {
        await startSlowScan(app);
        await app.setOptions({ photoAccess: 'denied' });
        await app.getText(app.t('discovery.access.revoked')).waitFor();
    },
    completed: (app) => scanPhotos(app),
    frequentLocations: async (app) => {
        await scanPhotos(app);
        const toggle = app.getText(app.t('discovery.suggestions.frequentTitle'));
        await getSuggestionButtons(app, 'map').first().hover();
        while (!(await toggle.isVisible())) {
            await app.page.mouse.wheel(0, 500);
        }
        await toggle.click();
        await app.page.mouse.wheel(0, 300);
    },
    dismissed: async (app) => {
        await scanPhotos(app, { photos: 'single' });
        await getSuggestionButtons(app, 'dismiss').click();
        await app.getText(app.t('discovery.empty.nothingNewTitle')).waitFor();
    },
    map: async (app) => {
        await scanPhotos(app, { photos: 'single' });
        await getSuggestionButtons(app, 'map').click();
    },
    noPhotos: (app) => scanPhotos(app, { photos: 'empty' }),
    noLocations: (app) => scanPhotos(app, { photos: 'untagged' }),
    accept: acceptFirstSuggestion,
    photoSelection: async (app) => {
        await acceptFirstSuggestion(app);
        await app.getText(app.t('discovery.form.choosePhotos')).click();
    },
    photoDays: async (app) => {
        await scanPhotos(app, { demo: '1' });
        await app.pressButton(app.t('common.back'));
        await openSpot(app, 'Two Heron Cove');
        await app
            .getButton(app.t('discovery.photoDays.add', { count: 4 }))
            .scrollIntoViewIfNeeded();
    },
});
