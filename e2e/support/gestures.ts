import type { Locator } from '@playwright/test';

/** Drags from the right edge of `target` towards the left by `distance` pixels. */
export async function swipeLeft(target: Locator, distance: number = 200): Promise<void> {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) {
        throw new Error(`swipeLeft target ${target} has no bounding box`);
    }
    const { mouse } = target.page();
    const x = box.x + box.width - 10;
    const y = box.y + box.height / 4;
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(x - distance, y, { steps: 10 });
    await mouse.up();
}
