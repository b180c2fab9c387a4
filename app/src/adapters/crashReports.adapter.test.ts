/** Runs the real SDK and inspects what it passes to `fetch`. */
import type * as SentryModule from '@sentry/react-native';
import { Platform } from 'react-native';

import type * as AdapterModule from './crashReports.adapter';

// Loading the SDK starts an interval, which on real timers would delay Jest's exit.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual<typeof SentryModule>('@sentry/react-native');
const { startCrashReports } = jest.requireActual<typeof AdapterModule>('./crashReports.adapter');

const SPOT_NAME = 'Two Heron Cove';
const NOTE = 'Put in below the old boathouse';
const COORDINATES = '46.6184,8.2417';
const TILE_URL = 'https://tiles.invalid/14/8567/5787.png';
const BUNDLE_NAME = Platform.OS === 'ios' ? 'app:///main.jsbundle' : 'app:///index.android.bundle';
const DEBUG_ID = '5b0f6a52-3c1d-4e8a-9f27-6d4c8b1a7e90';
const PRIVATE_PATTERN = /Heron|boathouse|46\.6184|8\.2417|tiles\.invalid|8567\/5787/;

const fetchMock = jest.fn(async (_url: string, _options: { body: string }) => ({
    status: 200,
    headers: new Map(),
}));

async function reportError(error: unknown) {
    Sentry.captureException(error);
    await Sentry.flush();
    return fetchMock.mock.calls.map(([, options]) => options.body).join('\n');
}

async function reportEvent(error: unknown) {
    return JSON.parse((await reportError(error)).split('\n')[2]);
}

beforeEach(() => {
    fetchMock.mockClear();
    Object.assign(globalThis, { fetch: fetchMock, __DEV__: false });
});

it('does not start the SDK without a DSN', () => {
    startCrashReports({ sentryDsn: null, version: '1.0.0' });
    expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
    beforeEach(() =>
        startCrashReports({ sentryDsn: 'https://key@sentry.invalid/1', version: '1.0.0' }),
    );
    afterEach(() => Sentry.close());

    it('sends no name, note, coordinates or tile URL', async () => {
        const privateText = [SPOT_NAME, NOTE, COORDINATES, TILE_URL].join('\n');
        Sentry.addBreadcrumb({ message: privateText, data: { url: TILE_URL } });
        Sentry.setExtra('note', NOTE);
        Sentry.setTag('spot', SPOT_NAME);
        Sentry.setContext('position', { COORDINATES });
        Sentry.setUser({ username: SPOT_NAME });
        const error = new Error(`${privateText}\n    at ${SPOT_NAME} (${TILE_URL}:1:2)`, {
            cause: new Error(privateText),
        });

        const envelope = await reportError(Object.assign(error, { name: SPOT_NAME, note: NOTE }));

        expect(envelope).toContain('"exception"');
        expect(envelope).not.toMatch(PRIVATE_PATTERN);
    });

    it('sends no field of a thrown object', async () => {
        const envelope = await reportError({ name: SPOT_NAME, [COORDINATES]: TILE_URL });
        expect(envelope).toContain('"exception"');
        expect(envelope).not.toMatch(PRIVATE_PATTERN);
    });

    it('sends the error class, the release and the position in the bundle', async () => {
        const error = new TypeError(NOTE);
        error.stack = `TypeError: ${NOTE}\n    at saveSpot (address at /data/main.jsbundle:1:4242)`;
        const event = await reportEvent(error);
        expect(event).toMatchObject({
            release: 'fernmark@1.0.0',
            exception: {
                values: [
                    { type: 'TypeError', stacktrace: { frames: [{ lineno: 1, colno: 4242 }] } },
                ],
            },
        });
    });

    it('links the frames to the debug id that Metro injects into the bundle', async () => {
        const stack = 'Error\n    at global (address at /data/main.jsbundle:1:42)';
        Object.assign(globalThis, { _sentryDebugIds: { [stack]: DEBUG_ID } });
        const event = await reportEvent(Object.assign(new Error(), { stack }));
        expect(event.debug_meta.images).toEqual([
            { type: 'sourcemap', code_file: BUNDLE_NAME, debug_id: DEBUG_ID },
        ]);
        expect(event.exception.values[0].stacktrace.frames).toMatchObject([
            { filename: BUNDLE_NAME },
        ]);
    });

    it('tells Sentry not to record the IP address', async () => {
        expect((await reportEvent(new Error())).sdk.settings).toEqual({ infer_ip: 'never' });
    });

    it('drops an event silently when Sentry is unreachable', async () => {
        fetchMock.mockRejectedValueOnce(new Error('Network request failed'));
        await reportError(new RangeError());
        fetchMock.mockClear();
        expect(await reportError(new TypeError())).not.toContain('RangeError');
    });
});
