import {
    createEmail,
    enterCode,
    openSignIn,
    requestCode,
    runBackup,
    signIn,
    submitEmail,
} from '../support/backupSteps';
import { expect } from '../support/fixtures';
import { createSpot, PHOTO_PATH } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScreens } from '../support/screens';
import { openSettings } from '../support/settingsSteps';

const SNAPSHOT_LIST_URL = '**/backup/snapshots';

async function revealText(app: PreviewApp, text: string | RegExp) {
    await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openEmailStep(app: PreviewApp) {
    await app.open();
    await openSignIn(app);
}

async function openAccount(app: PreviewApp) {
    await app.open({ world: '48,20', premium: '1' });
    await signIn(app);
}

async function openSnapshotList(app: PreviewApp) {
    await openAccount(app);
    for (const date of ['2026-10-17T10:05', '2026-10-23T19:30', '2026-10-24T08:12']) {
        await app.setOptions({ date });
        await runBackup(app);
    }
    await app.pressButton(app.t('backup.restore'));
    await expect(app.getText(app.t('backup.done'))).toBeHidden();
}

/** Presses a button of the backup card while the server answers with `status`, or not at all. */
async function pressWithResponse(
    app: PreviewApp,
    action: 'backUpNow' | 'restore',
    status: number | null,
) {
    await openAccount(app);
    await app.page.route(SNAPSHOT_LIST_URL, (route) => status && route.fulfill({ status }));
    await app.pressButton(app.t(`backup.${action}`));
}

defineScreens('signIn', {
    email: openEmailStep,
    async invalidEmail(app) {
        await openEmailStep(app);
        await submitEmail(app, 'trails@example');
        await expect(app.getText(app.t('account.email.invalid'))).toBeVisible();
    },
    async offline(app) {
        await openEmailStep(app);
        await app.setOptions({ network: 'airplane' });
        await submitEmail(app, 'trails@example.com');
        await expect(app.getButton(app.t('common.retry'))).toBeVisible();
    },
    async code(app) {
        await openEmailStep(app);
        await requestCode(app, createEmail());
        await enterCode(app, '4827');
    },
    async wrongCode(app) {
        await openEmailStep(app);
        const code = await requestCode(app, createEmail());
        await enterCode(app, code === '000000' ? '111111' : '000000');
        await expect(app.getText(app.t('backup.errors.invalidCode'))).toBeVisible();
    },
});

defineScreens('backup', {
    async signedOut(app) {
        await app.open();
        await openSettings(app);
        await revealText(app, app.t('backup.signedOut.message'));
    },
    async backedUp(app) {
        await openAccount(app);
        await runBackup(app);
    },
    async uploading(app) {
        await app.open({ premium: '1' });
        await createSpot(app, { name: 'Silver Falls', mediaPaths: [PHOTO_PATH, PHOTO_PATH] });
        await app.pressButton(app.t('common.back'));
        await signIn(app);
        await app.page.route('**/backup/media/*', () => undefined, { times: 1 });
        await app.pressButton(app.t('backup.backUpNow'));
        await revealText(
            app,
            app.t('backup.progress.files', { completedFileCount: 1, fileCount: 2 }),
        );
    },
    async retrying(app) {
        await pressWithResponse(app, 'backUpNow', 503);
        await revealText(app, / 0:\d\d$/);
    },
    async failed(app) {
        await pressWithResponse(app, 'backUpNow', 400);
        await revealText(app, app.t('backup.failed'));
    },
    async sessionExpired(app) {
        await pressWithResponse(app, 'backUpNow', 401);
        await revealText(app, app.t('backup.errors.signInRequired'));
    },
    async offline(app) {
        await openAccount(app);
        await app.setOptions({ network: 'airplane' });
        await revealText(app, app.t('backup.offline'));
    },
    async conflict(app) {
        await openAccount(app);
        await runBackup(app);
        const createdAt = Date.parse('2026-10-16T17:05:00Z');
        const json = [
            { etag: '"other"', createdAt, spotCount: 300, visitCount: 1240, mediaCount: 2015 },
        ];
        await app.page.route(SNAPSHOT_LIST_URL, (route) => route.fulfill({ json }));
        await app.pressButton(app.t('backup.backUpNow'));
        await expect(app.getText(app.t('backup.conflict.title'))).toBeVisible();
    },
    async deleteAccount(app) {
        await openAccount(app);
        await app.pressButton(app.t('account.deletion.action'));
        await expect(app.getText(app.t('account.deletion.kept'))).toBeVisible();
    },
});

defineScreens('cloudRestore', {
    list: openSnapshotList,
    async newerVersion(app) {
        await openSnapshotList(app);
        await app.page.route(`${SNAPSHOT_LIST_URL}/*`, (route) =>
            route.fulfill({ json: { formatVersion: 2 } }),
        );
        await app.pressButton(app.t('backup.cloud.download'));
        await expect(app.getText(app.t('transfer.restore.unchanged'))).toBeVisible();
    },
    async downloading(app) {
        await openSnapshotList(app);
        await app.page.route(`${SNAPSHOT_LIST_URL}/*`, () => undefined);
        await app.pressButton(app.t('backup.cloud.download'));
    },
    async confirmation(app) {
        await openSnapshotList(app);
        await app.pressButton(app.t('backup.cloud.download'));
        await expect(app.page.getByRole('dialog')).toBeVisible();
    },
    async loading(app) {
        await pressWithResponse(app, 'restore', null);
    },
    async empty(app) {
        await openAccount(app);
        await app.pressButton(app.t('backup.restore'));
        await expect(app.getText(app.t('backup.cloud.emptyTitle'))).toBeVisible();
    },
    async error(app) {
        await pressWithResponse(app, 'restore', 503);
        await expect(app.getText(app.t('backup.cloud.loadFailed'))).toBeVisible();
    },
    async locked(app) {
        await app.open();
        await signIn(app);
        await app.pressButton(app.t('backup.restore'));
        await app.pressButton(app.t('common.close'));
        await expect(app.getText(app.t('backup.cloud.lockedTitle'))).toBeVisible();
    },
});
