import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export const SCREENSHOT_DIRECTORY = 'screenshots';

/** Each value of each dimension appears at least once. */
const VARIANTS = {
    light: { width: 390, height: 844, colorScheme: 'light', language: 'en', fontScale: 1 },
    dark: { width: 430, height: 932, colorScheme: 'dark', language: 'en', fontScale: 1 },
    small: { width: 320, height: 568, colorScheme: 'light', language: 'de', fontScale: 1 },
    largeText: { width: 390, height: 844, colorScheme: 'dark', language: 'de', fontScale: 1.35 },
} as const;

/** Browsers ignore the system's font scale, so each text element is enlarged directly. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
    await page.evaluate((scale) => {
        const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
        const measurements = elements.map((element) => {
            const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontFamily, fontSize, lineHeight };
        });
        for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
            // Icons and the labels of the tab bar keep their size on a phone too.
            if (fontFamily.includes('DMSans') && !element.closest('[role=tab]')) {
                element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
                element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
            }
        }
    }, fontScale);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
}

/** Saves a screenshot once two consecutive ones are identical, or after the last attempt. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
    let previousImage: Buffer | undefined;
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
        await page.waitForTimeout(250);
        const image = await page.screenshot({ path, animations: 'disabled' });
        if (previousImage?.equals(image)) {
            return;
        }
        previousImage = image;
    }
}

/**
 * Declares one test per screen state and variant. It reaches the state, saves
 * `screenshots/<feature>/<state>.<variant>.png` and checks the screen with axe.
 */
export function defineScreens(
    feature: string,
    states: Record<string, (app: PreviewApp) => Promise<void>>,
): void {
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
        const { width, height, colorScheme, language, fontScale } = variant;
        test.describe(() => {
            test.use({ viewport: { width, height }, colorScheme, language });
            for (const [stateName, reachState] of Object.entries(states)) {
                test(`${feature} ${stateName} @${variantName}`, async ({ app, page }) => {
                    await reachState(app);
                    if (fontScale !== 1) {
                        await scaleText(page, fontScale);
                    }
                    await saveStableScreenshot(
                        page,
                        `${SCREENSHOT_DIRECTORY}/${feature}/${stateName}.${variantName}.png`,
                    );
                    expect(await findSeriousViolations(page)).toEqual([]);
                });
            }
        });
    }
}
