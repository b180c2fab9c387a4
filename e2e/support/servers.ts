import type { PlaywrightTestConfig } from '@playwright/test';

// These differ from the ports of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = 8090;
export const API_PORT = 8091;
const SMTP_PORT = 8092;
const INBOX_PORT = 8093;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${INBOX_PORT}`;

const reuseExistingServer = !process.env.CI;

export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
    {
        command: `sirv dev/preview/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
        url: PREVIEW_URL,
        reuseExistingServer,
    },
    {
        command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT}`,
        url: INBOX_URL,
        reuseExistingServer,
    },
    {
        command: `.venv/bin/python -m dev --port ${API_PORT} --temporary`,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        cwd: 'api',
        env: { SMTP_PORT: String(SMTP_PORT) },
        url: `${API_URL}/health`,
        reuseExistingServer,
    },
];
