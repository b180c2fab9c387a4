import { randomUUID } from 'node:crypto';

import { expect, test as base } from './fixtures';
import { getTextbox } from './journalSteps';
import { PreviewApp } from './PreviewApp';
import { INBOX_URL } from './servers';
import { openSettings } from './settingsSteps';

interface InboxMessage {
    to: { address: string }[];
    text: string;
}

/** Adds `otherApp`, an installation that shares no storage with `app`. */
export const test = base.extend<{ otherApp: PreviewApp }>({
    otherApp: async ({ browser }, runTest) => {
        const page = await browser.newPage();
        const otherApp = await PreviewApp.attach(page);
        await runTest(otherApp);
        await page.close();
        expect(otherApp.pageErrors).toEqual([]);
    },
});

export function createEmail(): string {
    return `${randomUUID().slice(0, 8)}@example.com`;
}

async function listMailedCodes(email: string): Promise<string[]> {
    const messages = (await (await fetch(`${INBOX_URL}/api/email`)).json()) as InboxMessage[];
    return messages
        .filter(({ to }) => to[0].address === email)
        .flatMap(({ text }) => text.match(/\d{6}/) ?? []);
}

/** Submits `email` on the sign-in screen and returns the code that then arrives in MailDev. */
export async function requestCode(app: PreviewApp, email: string): Promise<string> {
    const earlierCodes = await listMailedCodes(email);
    await submitEmail(app, email);
    await expect.poll(() => listMailedCodes(email)).toHaveLength(earlierCodes.length + 1);
    const codes = await listMailedCodes(email);
    return codes.find((code) => !earlierCodes.includes(code)) ?? codes[0];
}

export async function submitEmail(app: PreviewApp, email: string): Promise<void> {
    await getTextbox(app, app.t('account.email.label')).fill(email);
    await app.pressButton(app.t('account.email.send'));
}

export async function enterCode(app: PreviewApp, code: string): Promise<void> {
    await getTextbox(app, app.t('account.code.label')).fill(code);
}

export async function openSignIn(app: PreviewApp): Promise<void> {
    await openSettings(app);
    await app.pressButton(app.t('account.signIn'));
}

/** Signs in from the home tabs and ends in Settings. */
export async function signIn(app: PreviewApp, email: string = createEmail()): Promise<void> {
    await openSignIn(app);
    await enterCode(app, await requestCode(app, email));
    await expect(app.getButton(app.t('backup.backUpNow'))).toBeVisible();
}

export async function runBackup(app: PreviewApp): Promise<void> {
    const commit = app.page.waitForResponse('**/backup/snapshot', { timeout: 120_000 });
    await app.pressButton(app.t('backup.backUpNow'));
    expect((await commit).status()).toBe(200);
    await expect(app.getText(app.t('backup.status.current'))).toBeVisible();
}
