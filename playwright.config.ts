import { spawnSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_URL, WEB_SERVERS } from './e2e/support/servers';

/** In order of preference: the headless shell is the fastest. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium(): string {
    const [path] = spawnSync('which', CHROMIUM_COMMANDS, { encoding: 'utf8' }).stdout.split('\n');
    if (!path) {
        throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
    }
    return path;
}

export default defineConfig({
    testDir: 'e2e',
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
            executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
            args: [
                // No host name resolves, so a test can never reach a real tile server.
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
                '--no-proxy-server',
                // Phones do not hint fonts, and hinting changes the width of text.
                '--font-render-hinting=none',
            ],
        },
    },
    projects: [
        { name: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testMatch: 'screenshots/*.screens.ts' },
        { name: 'stills', testMatch: 'screenshots/*.stills.ts' },
    ],
    webServer: WEB_SERVERS,
});
