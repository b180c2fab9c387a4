import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, WEB_SERVERS } from './e2e/support/servers';

const chromiumPath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();

export default defineConfig({
    testDir: 'e2e',
    outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Zurich',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: {
            executablePath: chromiumPath,
            // No host name resolves, so a test can never reach a real tile server.
            args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
        },
    },
    projects: [
        { name: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testMatch: 'screenshots/*.screens.ts' },
    ],
    webServer: WEB_SERVERS,
});
