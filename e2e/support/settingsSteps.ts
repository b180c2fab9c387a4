import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export async function openSettings(app: PreviewApp): Promise<void> {
    await app.openTab('profile');
    await app.pressButton(app.t('settings.title'));
    await expect(app.getText(app.t('settings.general'))).toBeVisible();
}
