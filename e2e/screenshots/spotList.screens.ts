import type { Locator } from '@playwright/test';

import { expect } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';

async function openSpotList(
    app: PreviewApp,
    options: Parameters<PreviewApp['open']>[0] = {},
): Promise<void> {
    await app.open({ demo: '1', ...options });
    await app.openTab('spots');
}

async function openSortSheet(app: PreviewApp): Promise<Locator> {
    await app.pressButton(
        app.t('spotList.sortedBy', { order: app.t('spotList.sortOrders.newest') }),
    );
    const sheet = app.page.getByRole('dialog');
    await expect(sheet).toBeVisible();
    return sheet;
}

async function sortByNearest(app: PreviewApp): Promise<void> {
    const sheet = await openSortSheet(app);
    await sheet.getByRole('radio', { name: app.t('spotList.sortOrders.nearest') }).click();
    await expect(sheet).toBeHidden();
}

async function swipeFirstCard(app: PreviewApp): Promise<void> {
    await openSpotList(app);
    await swipeLeft(
        app.page
            .getByRole('button')
            .filter({ has: app.page.locator('img') })
            .first(),
    );
    await expect(app.getButton(app.t('common.delete'))).toBeVisible();
}

defineScreens('spotList', {
    full: (app) => openSpotList(app),
    empty: (app) => openSpotList(app, { demo: '0' }),
    async noResults(app) {
        await openSpotList(app);
        await app.page.getByRole('searchbox').fill('volcano');
        await expect(app.getText(app.t('spotList.noResults.title'))).toBeVisible();
    },
    async addSheet(app) {
        await openSpotList(app);
        await app.pressButton(app.t('spotList.add.title'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    async filterSheet(app) {
        await openSpotList(app);
        await app.pressButton(app.t('spotList.filterByActivity'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    async sortSheet(app) {
        await openSpotList(app);
        await openSortSheet(app);
    },
    async nearestLocating(app) {
        await openSpotList(app, { gps: 'noSignal' });
        await sortByNearest(app);
        await expect(app.getText(app.t('spotList.position.locating'))).toBeVisible();
    },
    async nearestDenied(app) {
        await openSpotList(app, { location: 'denied' });
        await sortByNearest(app);
        await expect(app.getText(app.t('spotList.position.denied'))).toBeVisible();
    },
    swiped: swipeFirstCard,
    async deleteDialog(app) {
        await swipeFirstCard(app);
        await app.pressButton(app.t('common.delete'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
});
