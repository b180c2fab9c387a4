import type { Locator } from '@playwright/test';

import { type ActivityId, getActivity, getFamily } from '../../app/src/domain/catalog';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export const PHOTO_PATH = 'dev/demo/photos/water-dawn.jpg';
export const VIDEO_PATH = 'dev/demo/lake.webm';

interface SpotEntry {
    name: string;
    activityId?: ActivityId;
    mediaPaths?: string[];
}

interface VisitEntry {
    /** Local time as `YYYY-MM-DDTHH:mm`. The default is the current time. */
    dateTime?: string;
    note?: string;
    mediaPaths?: string[];
}

export function getTextbox(app: PreviewApp, name: string): Locator {
    return app.page.getByRole('textbox', { name, exact: true });
}

/** Submits the open form, and closes the celebration if the save caused one. */
async function submitForm(app: PreviewApp, saveLabel: string): Promise<void> {
    await app.pressButton(saveLabel);
    await expect(app.getButton(saveLabel)).toBeHidden();
    const celebration = app.page.getByTestId('celebration');
    if ((await celebration.count()) > 0) {
        await celebration.getByRole('button', { name: app.t('common.continue') }).click();
    }
}

export async function startSpot(
    app: PreviewApp,
    route: 'here' | 'coordinates' = 'here',
): Promise<void> {
    await app.openTab('spots');
    await app.pressButton(app.t('spotList.add.title'));
    const name = app.t(route === 'here' ? 'common.spotHere' : 'spotList.add.coordinates');
    await app.page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function openActivityPicker(app: PreviewApp): Promise<Locator> {
    await app.pressButton(new RegExp(`^${app.t('spotEdit.activity')} `));
    const picker = app.page.getByRole('dialog', { name: app.t('spotEdit.picker.title') });
    await expect(picker).toBeVisible();
    return picker;
}

export async function attachMedia(app: PreviewApp, mediaPaths: string[]): Promise<void> {
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressButton(app.t('media.add'));
    await (await fileChooser).setFiles(mediaPaths);
}

async function attachAndCopyMedia(app: PreviewApp, mediaPaths: string[]): Promise<void> {
    if (mediaPaths.length > 0) {
        await attachMedia(app, mediaPaths);
        const name = app.t('media.removeItem', { item: '' });
        await expect(app.page.getByRole('button', { name })).toHaveCount(mediaPaths.length);
    }
}

export async function fillSpotForm(
    app: PreviewApp,
    { name, activityId = 'waterfall', mediaPaths = [] }: SpotEntry,
): Promise<void> {
    await getTextbox(app, app.t('spotEdit.name')).fill(name);
    const activity = getActivity(activityId);
    const picker = await openActivityPicker(app);
    for (const { nameKey } of [getFamily(activity.familyId), activity]) {
        await picker.getByRole('radio', { name: app.t(nameKey), exact: true }).click();
    }
    await expect(picker).toBeHidden();
    await attachAndCopyMedia(app, mediaPaths);
}

export async function saveSpotForm(app: PreviewApp): Promise<void> {
    await submitForm(app, app.t('spotEdit.save'));
}

/** Saves a spot at the simulated position and ends on its detail screen. */
export async function createSpot(app: PreviewApp, entry: SpotEntry): Promise<void> {
    await startSpot(app);
    await fillSpotForm(app, entry);
    await saveSpotForm(app);
}

export async function openSpot(app: PreviewApp, name: string): Promise<void> {
    await app.openTab('spots');
    await app.page.getByRole('searchbox').fill(name);
    await app.page.getByRole('button', { name }).click();
    await expect(app.page.getByRole('heading', { name })).toBeVisible();
}

/** Opens the visit sheet from a spot's detail screen and fills it. */
export async function startVisit(
    app: PreviewApp,
    { dateTime, note = '', mediaPaths = [] }: VisitEntry = {},
): Promise<void> {
    await app.pressButton(app.t('visitEdit.newTitle'));
    if (dateTime) {
        await app.pressButton(new RegExp(`^${app.t('visitEdit.date')},`));
        await app.page.getByLabel(app.t('visitEdit.dateAndTime')).fill(dateTime);
    }
    await getTextbox(app, app.t('spotEdit.note')).fill(note);
    await attachAndCopyMedia(app, mediaPaths);
}

export async function logVisit(app: PreviewApp, entry: VisitEntry = {}): Promise<void> {
    await startVisit(app, entry);
    await submitForm(app, app.t('visitEdit.save'));
}
