import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { PreviewApp } from './PreviewApp';

export async function waitUntilWorldIsDrawn(app: PreviewApp): Promise<void> {
    await app.page.getByTestId('world-scene').waitFor({ timeout: 120_000 });
}

export async function openWorld(
    app: PreviewApp,
    options: Partial<PreviewOptions> = {},
): Promise<void> {
    await app.open({ gl: 'working', ...options });
    await waitUntilWorldIsDrawn(app);
}

/**
 * Returns the centre of the raspberry pixels on screen, or null without any. Only landmarks have
 * that colour, so in a summer journal of one spot this is where a user would tap.
 */
export async function findLandmarkCenter(page: Page): Promise<{ x: number; y: number } | null> {
    const screenshot = await page.screenshot({ scale: 'css' });
    return page.evaluate(async (base64) => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, image.width, image.height);
        const sum = { x: 0, y: 0, pixelCount: 0 };
        for (let pixel = 0; pixel < data.length / 4; pixel += 1) {
            const [red, green, blue] = data.subarray(pixel * 4, pixel * 4 + 3);
            if (red > 150 && green < red * 0.45 && blue > green && blue < red * 0.7) {
                sum.x += pixel % image.width;
                sum.y += Math.floor(pixel / image.width);
                sum.pixelCount += 1;
            }
        }
        return sum.pixelCount === 0
            ? null
            : { x: Math.round(sum.x / sum.pixelCount), y: Math.round(sum.y / sum.pixelCount) };
    }, screenshot.toString('base64'));
}
