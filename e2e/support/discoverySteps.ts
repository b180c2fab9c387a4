import type { Locator } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export async function openDiscovery(
    app: PreviewApp,
    options: Partial<PreviewOptions> = {},
): Promise<void> {
    await app.open(options);
    await app.openTab('spots');
    await app.pressButton(app.t('common.scanPhotos'));
}

export async function scanPhotos(
    app: PreviewApp,
    options: Partial<PreviewOptions> = {},
): Promise<void> {
    await openDiscovery(app, options);
    await expect(app.getText(app.t('discovery.scan.completed'))).toBeVisible({ timeout: 60_000 });
}

/** Returns the button for `action` on every suggestion card. */
export function getSuggestionButtons(
    app: PreviewApp,
    action: 'accept' | 'dismiss' | 'map',
): Locator {
    return app.getButton(new RegExp(`^${app.t(`discovery.suggestions.${action}`)}, `));
}
