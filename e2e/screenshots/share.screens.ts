import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { expect } from '../support/fixtures';
import { createSpot, openSpot } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { includeLocation } from '../support/transferSteps';
import { openWorld } from '../support/worldSteps';

const LONG_NAME = 'The second waterfall behind the old sawmill, past the Wasserschlösschen bridge';

async function waitForCard(app: PreviewApp): Promise<void> {
    await expect(app.getButton(app.t('share.shareCard'))).toBeEnabled();
}

async function openDemoCard(app: PreviewApp): Promise<void> {
    await app.open({ demo: '1' });
    await openSpot(app, 'Two Heron Cove');
    await app.pressButton(app.t('common.share'));
    await waitForCard(app);
}

async function openLongNameCard(app: PreviewApp, options?: Partial<PreviewOptions>): Promise<void> {
    await app.open(options);
    await createSpot(app, { name: LONG_NAME });
    // The snackbar of the new spot would cover the card's options.
    await app.restart();
    await openSpot(app, LONG_NAME);
    await app.pressButton(app.t('common.share'));
    await waitForCard(app);
}

async function openYearInReview(app: PreviewApp): Promise<void> {
    await app.openTab('profile');
    await app.page.getByRole('button', { name: app.t('profile.yearInReview.title') }).click();
}

defineScreens('share', {
    locationOff: openDemoCard,
    async locationOn(app) {
        await openDemoCard(app);
        await includeLocation(app);
        await waitForCard(app);
    },
    longNameWithoutRating: openLongNameCard,
    async offline(app) {
        await openLongNameCard(app, { network: 'airplane' });
        await includeLocation(app);
        await waitForCard(app);
    },
    async title(app) {
        await openLongNameCard(app);
        await app.pressButton(app.t('share.editTitle'));
    },
    async error(app) {
        await openLongNameCard(app);
        await app.setOptions({ diskFull: '1' });
        await app.pressButton(app.t('share.shareCard'));
        await expect(app.getText(app.t('share.failed'))).toBeVisible();
    },
    async world(app) {
        await openWorld(app, { demo: '1' });
        await app.pressButton(app.t('world.share'));
        await waitForCard(app);
    },
    async year(app) {
        await app.open({ demo: '1' });
        await openYearInReview(app);
        await waitForCard(app);
    },
    async yearEmpty(app) {
        await app.open();
        await openYearInReview(app);
        await expect(app.getText(app.t('share.year.emptyTitle'))).toBeVisible();
    },
});
