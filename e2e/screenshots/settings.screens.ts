import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { openSettings } from '../support/settingsSteps';

async function pressSetting(app: PreviewApp, title: string): Promise<void> {
    await app.open();
    await openSettings(app);
    await app.getText(title).click();
}

defineScreens('settings', {
    async top(app) {
        await app.open();
        await openSettings(app);
    },
    async bottom(app) {
        await app.open();
        await openSettings(app);
        await app.getText(app.t('settings.tagline')).scrollIntoViewIfNeeded();
    },
    async language(app) {
        await pressSetting(app, app.t('settings.language'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    async deleteAll(app) {
        await pressSetting(app, app.t('settings.deleteAll.action'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    async deleteAllFailed(app) {
        await pressSetting(app, app.t('settings.deleteAll.action'));
        await app.setOptions({ database: 'failing' });
        await app.pressButton(app.t('settings.deleteAll.confirm'));
        await expect(app.getText(app.t('settings.deleteAll.failed'))).toBeVisible();
    },
    async privacy(app) {
        await pressSetting(app, app.t('settings.privacy.title'));
        await expect(app.getText(app.t('settings.privacy.summary.title'))).toBeVisible();
    },
});
