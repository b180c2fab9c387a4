import type { Page } from '@playwright/test';

import { ACTIVITIES, FAMILIES } from '../../app/src/domain/catalog';
import { de } from '../../app/src/locales/de';
import { en } from '../../app/src/locales/en';
import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/settingsSteps';

function listMessages(messages: object): string[] {
    return Object.values(messages).flatMap((value) =>
        typeof value === 'string' ? value : listMessages(value),
    );
}

const germanMessages = new Set(listMessages(de));
const englishOnlyMessages = new Set(
    listMessages(en).filter((message) => !germanMessages.has(message)),
);

/** Returns the texts and accessible names on the page that are still in English. */
async function findEnglishTexts(page: Page): Promise<string[]> {
    const texts = await page
        .locator('[dir=auto], [aria-label]')
        .evaluateAll((elements) =>
            elements.map(
                (element) => element.getAttribute('aria-label') ?? element.textContent ?? '',
            ),
        );
    return texts.filter((text) => englishOnlyMessages.has(text));
}

test.beforeEach(async ({ app, page }) => {
    await app.open({ demo: '1' });
    await openSettings(app);
    await app.getText('Language').click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('acceptance 10: the interface is in German', async ({ app, page }) => {
    expect(await findEnglishTexts(page)).toEqual([]);
    await app.pressButton('Zurück');

    for (const name of ['Profil', 'Welt', 'Karte', 'Erinnerungen', 'Spots']) {
        await page.getByRole('tab', { name }).click();
        await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
        expect(await findEnglishTexts(page)).toEqual([]);
    }

    await page.getByRole('searchbox', { name: 'Nach Namen suchen' }).fill('two heron');
    await app.pressButton(/^Two Heron Cove See · Kanu/);
    await expect(app.getButton('Zurück')).toBeVisible();
    expect(await findEnglishTexts(page)).toEqual([]);
});

test('acceptance 10: all activity names are in German after a restart', async ({ app, page }) => {
    await app.restart();
    await page.getByRole('tab', { name: 'Spots' }).click();
    await app.pressButton('Spot hinzufügen');
    await app.pressButton(/^Koordinaten eingeben/);
    await app.pressButton(/^Aktivität/);

    const radioGroups = page.getByRole('dialog').getByRole('radiogroup');
    for (const family of FAMILIES) {
        await radioGroups
            .first()
            .getByRole('radio', { name: de.catalog.families[family.id], exact: true })
            .click();
        const expectedNames = ACTIVITIES.filter(({ familyId }) => familyId === family.id).map(
            ({ id }) => de.catalog.activities[id],
        );
        await expect(radioGroups.last().getByRole('radio')).toContainText(expectedNames);
    }
});
