import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { openWorld } from '../support/worldSteps';
import { GOLDEN_HOUR, NOON } from './worldDates';

const OUTPUT_DIRECTORY = 'app/assets/world';
const WEBP_QUALITY = 0.8;

/** The options by file name. Visit days need a spot, so each tier's still has one summit flag. */
const STILLS = {
    'tier-1': { date: NOON },
    'tier-2': { world: '1,5,peaks', date: NOON },
    'tier-3': { world: '1,15,peaks', date: NOON },
    'tier-4': { world: '1,40,peaks', date: GOLDEN_HOUR },
    'tier-5': { world: '1,80,peaks', date: GOLDEN_HOUR },
    'tier-6': { world: '1,150,peaks', date: GOLDEN_HOUR },
    onboarding: { world: '30,40', date: GOLDEN_HOUR },
};

async function captureCanvasAsWebp(page: Page): Promise<Buffer> {
    const png = await page.screenshot({
        style: 'body :not(canvas) { visibility: hidden } canvas { visibility: visible }',
    });
    const dataUrl = await page.evaluate(
        async ({ base64, quality }) => {
            const image = new Image();
            image.src = `data:image/png;base64,${base64}`;
            await image.decode();
            const { width, height } = image;
            const canvas = Object.assign(document.createElement('canvas'), { width, height });
            canvas.getContext('2d')!.drawImage(image, 0, 0);
            return canvas.toDataURL('image/webp', quality);
        },
        { base64: png.toString('base64'), quality: WEBP_QUALITY },
    );
    return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test.use({ viewport: { width: 390, height: 780 }, deviceScaleFactor: 2 });

for (const [name, options] of Object.entries(STILLS)) {
    test(`write ${name}.webp`, async ({ app, page }) => {
        await openWorld(app, options);
        await writeFile(`${OUTPUT_DIRECTORY}/${name}.webp`, await captureCanvasAsWebp(page));
    });
}
