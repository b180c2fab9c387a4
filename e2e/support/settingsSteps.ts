import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export async function openSettings(app: PreviewApp): Promise<void> {
    await app.openTab('profile');
    await app.pressButton(app.t('settings.title'));
    await expect(app.getText(app.t('settings.general'))).toBeVisible();
}

/** Starts on the Settings screen and ends in onboarding. */
export async function deleteAllData(app: PreviewApp): Promise<void> {
    await app.pressButton('Delete all data');
    await app.pressButton('Delete everything');
    await expect(app.getButton('Skip')).toBeVisible();
}
