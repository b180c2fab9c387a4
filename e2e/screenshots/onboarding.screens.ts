import { buildArchive, SNAPSHOT } from '../../dev/testing/transferFiles';
import { expect } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { pickFile } from '../support/transferSteps';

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
    async restored(app) {
        // The browser cannot decode the fixture's media files.
        const archive = buildArchive({
            'journal.json': JSON.stringify({
                ...SNAPSHOT,
                spots: SNAPSHOT.spots.map((spot) => ({ ...spot, coverMediaId: null })),
                media: [],
            }),
        });
        await openSetup(app, 'undetermined');
        await pickFile(app, app.t('transfer.restoreArchive'), 'fernmark.zip', archive);
        await app.pressButton(app.t('transfer.restore.confirm'));
        await expect(app.getText(app.t('common.spotCount', { count: 2 }))).toBeVisible();
        await expect(app.page.getByRole('dialog')).toBeHidden();
        // The snackbar repeats the banner's title until its timeout.
        await expect(app.getText(app.t('transfer.restore.done'))).toHaveCount(1);
    },
    async startupError(app) {
        await app.open({ database: 'failing' });
        await expect(app.page.getByRole('heading')).toBeVisible();
    },
});
