import {
    createEmail,
    enterCode,
    openSignIn,
    requestCode,
    runBackup,
    signIn,
    test,
} from './support/backupSteps';
import { expect } from './support/fixtures';
import { API_URL } from './support/servers';

test('a wrong code is refused and the mailed one still signs in', async ({ app }) => {
    await app.open();
    await openSignIn(app);
    const code = await requestCode(app, createEmail());
    await enterCode(app, code === '000000' ? '111111' : '000000');
    await expect(app.getText('Wrong or expired code')).toBeVisible();
    await enterCode(app, `${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(app.getText('Not backed up yet')).toBeVisible();
});

test('signing out revokes the token on the server', async ({ app }) => {
    await app.open();
    await signIn(app);
    const token = await app.page.evaluate(() => window.preview.dependencies.tokenStore.readToken());
    const getStatus = async () =>
        (await fetch(`${API_URL}/account`, { headers: { Authorization: `Bearer ${token}` } }))
            .status;
    expect(await getStatus()).toBe(200);
    await app.pressButton(/Sign out$/);
    await app.pressButton('Sign out');
    await expect.poll(getStatus).toBe(401);
});

test.describe('two phones of one account', () => {
    test.beforeEach(async ({ app, otherApp }) => {
        const email = createEmail();
        await app.open({ world: '3,2', premium: '1' });
        await signIn(app, email);
        await otherApp.open();
        await signIn(otherApp, email);
    });

    test('a backup that the second phone replaced can be restored', async ({ app, otherApp }) => {
        await runBackup(app);
        await otherApp.pressButton('Compare');
        await expect(otherApp.page.getByLabel('Spots: This phone 0, Backup 3')).toBeVisible();
        await otherApp.pressButton('Replace the backup');
        await expect(otherApp.getText(/· 0 spots$/)).toBeVisible();

        await otherApp.pressButton('Restore');
        await otherApp.page.getByRole('radio', { name: /3 spots/ }).click();
        await otherApp.pressButton('Download and restore');
        await otherApp.pressButton('Restore');

        await expect(otherApp.getText(/· 3 spots$/)).toBeVisible();
        expect(await otherApp.queryRows('SELECT id FROM spots')).toHaveLength(3);
    });

    test('deleting the account on one signs out the other and keeps its journal', async ({
        app,
        otherApp,
    }) => {
        await otherApp.pressButton('Delete cloud backup and account');
        await otherApp.pressButton('Delete');
        await expect(otherApp.getText('Backup and account deleted')).toBeVisible();
        await expect(app.getButton('Sign in')).toBeVisible();
        expect(await app.queryRows('SELECT id FROM spots')).toHaveLength(3);
    });
});
