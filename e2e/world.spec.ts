import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { findLandmarkCenter, openWorld, waitUntilWorldIsDrawn } from './support/worldSteps';

/** One landmark on the right side of the second tier's island. */
const ONE_SPOT = { world: '1,5,heritage', date: '2026-07-15T12:00' };

async function waitForLandmark(page: Page) {
    await expect.poll(() => findLandmarkCenter(page)).not.toBeNull();
    return (await findLandmarkCenter(page))!;
}

async function dragScene(page: Page) {
    await page.mouse.move(280, 400);
    await page.mouse.down();
    await page.mouse.move(120, 400, { steps: 4 });
    await page.mouse.up();
}

/** Returns the names of the GL methods called during the next `durationMs`, one per call. */
function recordGlCalls(page: Page, durationMs: number) {
    return page.evaluate(async (timeout) => {
        const { prototype } = WebGL2RenderingContext;
        const descriptors = Object.getOwnPropertyDescriptors(prototype);
        const methodNames: string[] = [];
        for (const [name, { value: method }] of Object.entries(descriptors)) {
            if (typeof method === 'function') {
                Reflect.set(prototype, name, function (this: unknown, ...parameters: unknown[]) {
                    methodNames.push(name);
                    return Reflect.apply(method, this, parameters);
                });
            }
        }
        await new Promise((resolve) => setTimeout(resolve, timeout));
        Object.defineProperties(prototype, descriptors);
        return methodNames;
    }, durationMs);
}

async function countFrames(page: Page, durationMs: number) {
    return (await recordGlCalls(page, durationMs)).filter((name) => name === 'clear').length;
}

test('a tap beside a landmark opens its spot', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);
    const roof = await waitForLandmark(page);

    await page.mouse.click(roof.x - 18, roof.y + 16);

    await expect(page.getByRole('heading', { name: 'Spot 1' })).toBeVisible();
});

test('the reset button undoes an orbit', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);
    const initialCenter = await waitForLandmark(page);
    await dragScene(page);
    await expect.poll(() => findLandmarkCenter(page)).not.toEqual(initialCenter);

    await app.pressButton(app.t('world.resetView'));

    await expect.poll(() => findLandmarkCenter(page)).toEqual(initialCenter);
});

test('a pinch magnifies the scene around the fingers', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);
    const { x, y } = await waitForLandmark(page);
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (spread: number) => [
        { x: x - 60, y: y - spread },
        { x: x - 60, y: y + spread },
    ];

    await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: getTouchPoints(40),
    });
    for (const spread of [50, 60, 70, 80, 90]) {
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: getTouchPoints(spread),
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await findLandmarkCenter(page))?.x).toBeGreaterThan(x + 15);
});

test('the scene is drawn again after a lost GL context is restored', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);
    const initialCenter = await waitForLandmark(page);
    const extension = await page.evaluateHandle(() =>
        document.querySelector('canvas')!.getContext('webgl2')!.getExtension('WEBGL_lose_context')!,
    );
    await extension.evaluate((loseContext) => loseContext.loseContext());
    await expect.poll(() => findLandmarkCenter(page)).toBeNull();

    await extension.evaluate((loseContext) => loseContext.restoreContext());

    await expect.poll(() => findLandmarkCenter(page)).toEqual(initialCenter);
});

test('the canvas is released on another tab and keeps its view on return', async ({
    app,
    page,
}) => {
    await openWorld(app, ONE_SPOT);
    await dragScene(page);
    const orbitedCenter = await waitForLandmark(page);
    await app.openTab('memories');
    await expect(page.locator('canvas')).toHaveCount(0);

    await app.openTab('world');
    await waitUntilWorldIsDrawn(app);

    await expect.poll(() => findLandmarkCenter(page)).toEqual(orbitedCenter);
});

test('with reduced motion an idle scene draws no frame', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);
    await waitForLandmark(page);

    expect(await countFrames(page, 1000)).toBe(0);
});

test('without reduced motion an idle scene keeps drawing', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await openWorld(app);

    await expect.poll(() => countFrames(page, 3000)).toBeGreaterThan(2);
});

test('an idle frame allocates no GL object and uploads no data', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await openWorld(app, ONE_SPOT);
    let methodNames: string[] = [];

    await expect
        .poll(async () => (methodNames = await recordGlCalls(page, 1000)))
        .toContain('clear');

    expect(methodNames.filter((name) => /^(create|buffer|tex)/.test(name))).toEqual([]);
});

test('the scene stops drawing while the app is in the background', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await openWorld(app);

    await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect.poll(() => countFrames(page, 2000)).toBe(0);
});

test('a device that cannot create a GL context gets the still and the tier card', async ({
    app,
    page,
}) => {
    await page.addInitScript(() => {
        HTMLCanvasElement.prototype.getContext = () => null;
    });

    await app.open({ ...ONE_SPOT, gl: 'working' });

    await expect(app.getText(app.t('world.renderFailed'))).toBeVisible();
    await expect(app.getText('Little Isle')).toBeVisible();
});

test('the share button opens a card that shows the landmark', async ({ app, page }) => {
    await openWorld(app, ONE_SPOT);

    await app.pressButton(app.t('world.share'));

    await expect(app.getText(app.t('share.worldHeading'))).toBeVisible();
    await expect(page.locator('canvas')).toHaveCount(0);
    expect((await waitForLandmark(page)).y).toBeLessThan(400);
});
