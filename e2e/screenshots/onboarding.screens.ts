import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';

async function openPanel(app: PreviewApp, panelIndex: number): Promise<void> {
    await app.open({ onboarded: '0' });
    for (let index = 0; index < panelIndex; index += 1) {
        await app.pressButton(app.t('common.next'));
    }
}

async function openSetup(app: PreviewApp, location: 'undetermined' | 'denied'): Promise<void> {
    await app.open({ onboarded: '0', location });
    await app.pressButton(app.t('common.skip'));
    await expect(app.getText(app.t('onboarding.setup.title'))).toBeVisible();
}

defineScreens('onboarding', {
    journal: (app) => openPanel(app, 0),
    discovery: (app) => openPanel(app, 1),
    world: (app) => openPanel(app, 2),
    setup: (app) => openSetup(app, 'undetermined'),
    async denied(app) {
        await openSetup(app, 'denied');
        await app.getButton(app.t('common.openSettings')).scrollIntoViewIfNeeded();
    },
    async startupError(app) {
        await app.open({ database: 'failing' });
        await expect(app.page.getByRole('heading')).toBeVisible();
    },
});
