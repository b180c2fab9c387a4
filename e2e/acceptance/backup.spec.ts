import {
    createEmail,
    enterCode,
    requestCode,
    runBackup,
    signIn,
    test,
} from '../support/backupSteps';
import { expect } from '../support/fixtures';
import { createSpot, logVisit, openSpot, PHOTO_PATH, VIDEO_PATH } from '../support/journalSteps';
import type { PreviewApp } from '../support/PreviewApp';

async function readJournal(app: PreviewApp) {
    const media = await app.queryRows<{ localUri: string }>('SELECT * FROM media ORDER BY id');
    const fileDigests = await app.page.evaluate(
        (paths) =>
            Promise.all(
                paths.map(async (path) => {
                    const bytes = await window.preview.dependencies.documents.readBytes(path);
                    return new Uint8Array(
                        await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)),
                    ).join();
                }),
            ),
        media.map((item) => item.localUri),
    );
    return {
        spots: await app.queryRows('SELECT * FROM spots ORDER BY id'),
        visits: await app.queryRows('SELECT * FROM visits ORDER BY id'),
        media,
        fileDigests,
    };
}

test('acceptance 12: spots, visits and media return after a reinstall', async ({
    app,
    otherApp: reinstalledApp,
}) => {
    const email = createEmail();
    await app.open({ premium: '1' });
    await createSpot(app, { name: 'Silver Falls', mediaPaths: [PHOTO_PATH, VIDEO_PATH] });
    await logVisit(app, { note: 'Mist until nine', mediaPaths: [PHOTO_PATH] });
    await app.pressButton('Back');
    await signIn(app, email);
    await runBackup(app);
    const journal = await readJournal(app);
    expect([journal.spots.length, journal.visits.length, journal.fileDigests.length]).toEqual([
        1, 1, 3,
    ]);

    await reinstalledApp.open({ onboarded: '0' });
    await reinstalledApp.pressButton('Skip');
    await reinstalledApp.pressButton('Restore an online backup');
    await enterCode(reinstalledApp, await requestCode(reinstalledApp, email));
    await reinstalledApp.pressButton('Download and restore');
    await reinstalledApp.pressButton('Restore');
    await reinstalledApp.pressButton('Continue');

    await openSpot(reinstalledApp, 'Silver Falls');
    await expect(reinstalledApp.getText('Mist until nine')).toBeVisible();
    expect(await readJournal(reinstalledApp)).toEqual(journal);
});
