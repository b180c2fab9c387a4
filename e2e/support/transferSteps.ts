import { readFile } from 'node:fs/promises';

import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export interface SharedFile {
    name: string;
    content: Buffer;
}

/** Presses a button that opens the document picker, and picks a file with `content`. */
export async function pickFile(
    app: PreviewApp,
    buttonName: string,
    name: string,
    content: Uint8Array | string,
): Promise<void> {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressButton(buttonName);
    await (
        await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses a button that opens the share sheet, which the preview replaces with a download. */
export async function receiveSharedFile(app: PreviewApp, buttonName: string): Promise<SharedFile> {
    const downloadEvent = app.page.waitForEvent('download');
    await app.pressButton(buttonName);
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Opens the import of a file from the Settings screen. */
export async function startImport(
    app: PreviewApp,
    name: string,
    content: Uint8Array | string,
): Promise<void> {
    await app.pressButton(app.t('transfer.importTitle'));
    await pickFile(app, app.t('transfer.import.chooseFile'), name, content);
}

export async function chooseImportActivity(app: PreviewApp): Promise<void> {
    await app.pressButton(app.t('common.continue'));
    const picker = app.page.getByRole('dialog');
    for (const name of [app.t('catalog.families.lake'), app.t('catalog.activities.lakeSwimming')]) {
        await picker.getByRole('radio', { name, exact: true }).click();
    }
    await expect(picker).toBeHidden();
}

export async function includeLocation(app: PreviewApp): Promise<void> {
    await app.page.getByRole('switch', { name: app.t('share.includeLocation') }).click();
}

/** Starts on the Settings screen. */
export async function restoreArchive(app: PreviewApp, archive: Uint8Array): Promise<void> {
    await pickFile(app, 'Restore an archive', 'fernmark.zip', archive);
    await app.page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Restore|Replace)$/ })
        .click();
    await expect(app.getText('Journal restored')).toBeVisible({ timeout: 90_000 });
}
