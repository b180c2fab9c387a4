import type { Locator } from '@playwright/test';

import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export async function waitForTiles(app: PreviewApp): Promise<void> {
    await expect(app.page.locator('.leaflet-tile-loaded').last()).toBeVisible();
    await expect(app.page.locator('.leaflet-tile[aria-busy]')).toHaveCount(0);
}

export async function openMap(app: PreviewApp): Promise<void> {
    await app.openTab('map');
    await waitForTiles(app);
}

/** Drags from the middle of the screen. */
export async function panMap(app: PreviewApp, offsetX: number, offsetY: number): Promise<void> {
    const { mouse } = app.page;
    const { x, y } = await app.page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight / 2 }));
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x + offsetX, y + offsetY, { steps: 4 });
    await mouse.up();
    await waitForTiles(app);
}

export async function openLayerPicker(app: PreviewApp): Promise<Locator> {
    await app.pressButton(app.t('map.layers'));
    const picker = app.page.getByRole('dialog');
    await expect(picker).toBeVisible();
    return picker;
}

export async function openCountryList(app: PreviewApp): Promise<Locator> {
    const picker = await openLayerPicker(app);
    await app.pressButton(app.t('map.picker.allMaps', { mapCount: 21 }));
    return picker;
}

/** Starts on a spot's detail screen. */
export async function showSpotOnMap(app: PreviewApp): Promise<void> {
    await app.page.getByRole('button', { name: app.t('directions.showOnMap') }).click();
    await waitForTiles(app);
}
