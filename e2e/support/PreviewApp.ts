import type { Locator, Page, Request } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../../app/src/domain/settings';
import { createI18n } from '../../app/src/locales/i18n';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { API_PORT, PREVIEW_URL } from './servers';

type TabName = 'world' | 'map' | 'spots' | 'memories' | 'profile';

const STARTUP_TIMEOUT_MS = 120_000;

const DEFAULT_OPTIONS: Partial<PreviewOptions> = {
    onboarded: '1',
    date: '2026-10-17T09:41',
    // Software WebGL is slow, so only the tests that look at the World enable it.
    gl: 'failing',
    apiPort: String(API_PORT),
};

/** Drives one installation of the app in the browser preview. */
export class PreviewApp {
    readonly page: Page;
    /** Translates into the language of the run, so that a test works in any language. */
    readonly t: TFunction;
    /** Every HTTP request, except those for the preview's own files. */
    readonly requests: Request[] = [];
    readonly webSocketUrls: string[] = [];
    readonly pageErrors: Error[] = [];
    private readonly language: Language;

    private constructor(page: Page, language: Language) {
        this.page = page;
        this.language = language;
        this.t = createI18n(language).t;
    }

    /** Records the page's requests, and aborts those that are not for the loopback address. */
    static async attach(page: Page, language: Language = 'en'): Promise<PreviewApp> {
        const app = new PreviewApp(page, language);
        page.on('pageerror', (error) => app.pageErrors.push(error));
        page.on('websocket', (socket) => app.webSocketUrls.push(socket.url()));
        page.on('request', (request) => {
            const isPreviewFile =
                request.url().startsWith(PREVIEW_URL) && request.method() === 'GET';
            if (request.url().startsWith('http') && !isPreviewFile) {
                app.requests.push(request);
            }
        });
        await page.route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => route.abort());
        return app;
    }

    /** Starts the app. Stored data is kept between calls, as between launches on a phone. */
    async open(options: Partial<PreviewOptions> = {}): Promise<void> {
        const language = this.language === 'en' ? '' : this.language;
        const parameters = new URLSearchParams({ ...DEFAULT_OPTIONS, language, ...options });
        await this.page.goto(`/?${parameters}`);
        await this.waitUntilStarted();
    }

    async restart(): Promise<void> {
        await this.page.reload();
        await this.waitUntilStarted();
    }

    /** Changes the simulated device and returns the app to the foreground. */
    async setOptions(changes: Partial<PreviewOptions>): Promise<void> {
        await this.page.evaluate((options) => window.preview.setOptions(options), changes);
    }

    async openTab(name: TabName): Promise<void> {
        await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
    }

    getButton(name: string | RegExp): Locator {
        return this.page.getByRole('button', { name, exact: true });
    }

    /** Presses the topmost button with this accessible name. */
    async pressButton(name: string | RegExp): Promise<void> {
        await this.getButton(name).last().click();
    }

    /** Ignores the screens that stay mounted below the current one. */
    getText(text: string | RegExp): Locator {
        return this.page.getByText(text, { exact: true }).filter({ visible: true });
    }

    queryRows<Row>(sql: string): Promise<Row[]> {
        return this.page.evaluate(
            (query) => window.preview.dependencies.sqlDriver.queryRows<Row>(query),
            sql,
        );
    }

    private async waitUntilStarted(): Promise<void> {
        await this.page.waitForFunction(
            () => window.preview?.dependencies.system.isSplashVisible === false,
            undefined,
            { timeout: STARTUP_TIMEOUT_MS },
        );
    }
}
