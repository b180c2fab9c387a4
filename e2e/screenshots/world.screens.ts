import type { Browser } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';
import { SCREENSHOT_DIRECTORY, defineScreens } from '../support/screens';
import { openWorld } from '../support/worldSteps';
import { DAWN, GOLDEN_HOUR, NIGHT, NOON } from './worldDates';

defineScreens('world', {
    empty: (app) => openWorld(app, { date: NOON }),
    full: (app) => openWorld(app, { world: '34,62', date: GOLDEN_HOUR }),
    legendary: (app) => openWorld(app, { world: '120,164', date: NIGHT }),
    locked: (app) => openWorld(app, { world: '24,46', premium: '0' }),
    async spotList(app) {
        await app.open({ world: '34,62', gl: 'failing' });
        await app.pressButton(new RegExp(app.t('common.spotCount', { count: 34 })));
        await expect(app.getText('Spot 34')).toBeVisible();
    },
    async shareCard(app) {
        await openWorld(app, { world: '34,62', date: GOLDEN_HOUR });
        await app.pressButton(app.t('world.share'));
        await expect(app.getText(app.t('share.worldHeading'))).toBeVisible();
    },
    async glFailure(app) {
        await app.open({ world: '15,20', gl: 'failing' });
        await expect(app.getText(app.t('world.renderFailed'))).toBeVisible();
    },
    async loading(app) {
        await app.open({ onboarded: '0' });
        await app.pressButton(app.t('common.skip'));
        await app.setOptions({ database: 'stalled' });
        await app.pressButton(app.t('common.continue'));
        await expect(app.page.getByRole('heading', { name: app.t('world.title') })).toBeVisible();
    },
    async error(app) {
        await app.open({ gl: 'failing' });
        await app.setOptions({ database: 'failing', date: '2026-10-18T09:41' });
        await expect(app.getText(app.t('world.loadFailed'))).toBeVisible();
    },
});

const SHEETS: Record<string, Partial<PreviewOptions>[]> = {
    tiers: [
        { world: '1,2', date: NOON },
        { world: '8,9', date: NOON },
        { world: '15,24', date: NOON },
        { world: '30,62', date: GOLDEN_HOUR },
        { world: '60,104', date: GOLDEN_HOUR },
        { world: '120,164', date: NIGHT },
    ],
    seasons: ['04', '07', '10', '01'].map((month) => ({
        world: '30,62',
        date: `2026-${month}-15T12:30`,
    })),
    daylight: [DAWN, NOON, GOLDEN_HOUR, NIGHT].map((date) => ({ world: '30,62', date })),
};

async function capturePanel(browser: Browser, options: Partial<PreviewOptions>) {
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    await openWorld(await PreviewApp.attach(page), options);
    const image = await page.screenshot();
    await page.close();
    return `<img width="390" src="data:image/png;base64,${image.toString('base64')}">`;
}

for (const [sheetName, panels] of Object.entries(SHEETS)) {
    test(`world sheet of ${sheetName}`, async ({ browser }) => {
        test.slow();
        const images: string[] = [];
        for (const options of panels) {
            images.push(await capturePanel(browser, options));
        }
        expect(new Set(images).size).toBe(panels.length);

        const page = await browser.newPage({ deviceScaleFactor: 2 });
        await page.setContent(
            `<main style="display: flex; gap: 4px; width: max-content">${images.join('')}</main>`,
        );
        await page
            .locator('main')
            .screenshot({ path: `${SCREENSHOT_DIRECTORY}/world/${sheetName}.png` });
        await page.close();
    });
}
