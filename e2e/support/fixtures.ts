import { test as base, expect } from '@playwright/test';

import type { Language } from '../../app/src/domain/settings';
import { PreviewApp } from './PreviewApp';

/** Provides `app`, and fails a test during which the page threw an uncaught error. */
export const test = base.extend<{ app: PreviewApp; language: Language }>({
    language: ['en', { option: true }],
    app: async ({ page, language }, runTest) => {
        const app = await PreviewApp.attach(page, language);
        await runTest(app);
        expect(app.pageErrors).toEqual([]);
    },
});

export { expect };
