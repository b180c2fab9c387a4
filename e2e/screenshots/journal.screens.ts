import { expect } from '../support/fixtures';
import {
    attachMedia,
    createSpot,
    fillSpotForm,
    getTextbox,
    openActivityPicker,
    openSpot,
    PHOTO_PATH,
    startSpot,
    startVisit,
    VIDEO_PATH,
} from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';

type Options = Parameters<PreviewApp['open']>[0];

const MEDIA_PATHS = [PHOTO_PATH, 'dev/demo/photos/forest-gold.jpg', VIDEO_PATH];

async function waitForText(app: PreviewApp, text: string): Promise<void> {
    await expect(app.getText(text)).toBeVisible();
    await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function showSpotHereStatus(
    app: PreviewApp,
    status: 'locating' | 'denied' | 'servicesOff' | 'timeout',
    options: Options,
): Promise<void> {
    await app.open(options);
    await app.pressButton(app.t('common.spotHere'));
    await waitForText(app, app.t(`spotEdit.here.${status}.title`));
}

async function openFilledForm(
    app: PreviewApp,
    options: Options = {},
    mediaPaths: string[] = [],
): Promise<void> {
    await app.open(options);
    await app.pressButton(app.t('common.spotHere'));
    await fillSpotForm(app, { name: 'Hollin Veil Falls', mediaPaths });
}

async function openDemoSpot(app: PreviewApp): Promise<void> {
    await app.open({ demo: '1' });
    await openSpot(app, 'Two Heron Cove');
}

async function reopenSpot(app: PreviewApp, database: 'stalled' | 'failing'): Promise<void> {
    await app.open();
    await createSpot(app, { name: 'Hollin Veil Falls' });
    await app.restart();
    await app.openTab('spots');
    const card = app.getButton(/^Hollin Veil Falls/);
    await expect(card).toBeVisible();
    await app.setOptions({ database });
    await card.click();
}

defineScreens('journal', {
    hereLocating: (app) => showSpotHereStatus(app, 'locating', { gps: 'noSignal' }),
    hereTimeout: (app) => showSpotHereStatus(app, 'timeout', { gps: 'noSignal' }),
    hereDenied: (app) => showSpotHereStatus(app, 'denied', { location: 'denied' }),
    hereServicesOff: (app) => showSpotHereStatus(app, 'servicesOff', { gps: 'servicesOff' }),

    async editFull(app) {
        await openFilledForm(app, { accuracy: '140' }, MEDIA_PATHS);
        await app.page
            .getByRole('radio', { name: app.t('common.starCount', { count: 4 }) })
            .click();
        await app.page.getByRole('switch').click();
        await getTextbox(app, app.t('spotEdit.note')).fill(
            'Left at the split boulder, then follow the sound. Slippery.',
        );
        await waitForText(app, app.t('common.required'));
    },
    async editInvalid(app) {
        await app.open();
        await startSpot(app, 'coordinates');
        await getTextbox(app, app.t('spotEdit.coordinates')).fill('46,5,8');
        await app.pressButton(app.t('spotEdit.save'));
        await waitForText(app, app.t('spotEdit.errors.nameRequired'));
    },
    async editMediaRefused(app) {
        await openFilledForm(app, { diskFull: '1' });
        await attachMedia(app, MEDIA_PATHS);
        await waitForText(app, app.t('media.rejectedCount', { count: 3 }));
    },
    async editSaveFailed(app) {
        await openFilledForm(app);
        await app.setOptions({ database: 'failing' });
        await app.pressButton(app.t('spotEdit.save'));
        await waitForText(app, app.t('spotEdit.errors.saveFailed'));
    },
    async editDiscard(app) {
        await openFilledForm(app);
        await app.pressButton(app.t('common.close'));
        await waitForText(app, app.t('spotEdit.discard.title'));
    },
    async editDraftChoice(app) {
        await openFilledForm(app);
        await app.restart();
        await startSpot(app);
        await waitForText(app, app.t('spotEdit.draft.resume'));
    },
    async activityPicker(app) {
        await openFilledForm(app);
        await openActivityPicker(app);
    },

    detailFull: openDemoSpot,
    async detailScrolled(app) {
        await openDemoSpot(app);
        await waitForText(app, 'Stayed late for the shooting stars.');
    },
    async detailEmpty(app) {
        await app.open();
        await createSpot(app, {
            name: 'The second waterfall above the old Schwarzwaldalp sawmill',
        });
    },
    detailLoading: (app) => reopenSpot(app, 'stalled'),
    async detailError(app) {
        await reopenSpot(app, 'failing');
        await waitForText(app, app.t('common.errorTitle'));
    },
    async viewerPhoto(app) {
        await openDemoSpot(app);
        await app.pressButton(app.t('media.itemLabel.photo', { position: 1, total: 10 }));
        await waitForText(app, app.t('media.isCover'));
    },
    async viewerVideo(app) {
        await openDemoSpot(app);
        await app.pressButton(
            new RegExp(app.t('media.itemLabel.video', { position: 4, total: 4 })),
        );
        await waitForText(app, app.t('media.setCover'));
    },

    async visitNew(app) {
        await openDemoSpot(app);
        await startVisit(app, {
            note: 'Mist on the water until ten. Two herons by the inlet, and no one about.',
            mediaPaths: MEDIA_PATHS,
        });
    },
    async visitEdit(app) {
        await openDemoSpot(app);
        await app.pressButton(/Flat calm until nine/);
        await waitForText(app, app.t('visitEdit.delete'));
    },
});
