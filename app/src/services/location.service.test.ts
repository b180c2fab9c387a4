import { createTestContext, type TestContext } from '../../../dev/testing/createTestContext';
import { locateDevice, LOCATION_TIMEOUT_MS, readCachedPosition } from './location.service';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

afterEach(() => jest.useRealTimers());

async function locateWithoutSignal() {
    jest.useFakeTimers();
    context.location.hasSignal = false;
    const result = locateDevice(context);
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    return result;
}

it('returns the current fix', async () => {
    expect(await locateDevice(context)).toMatchObject({
        status: 'located',
        isStale: false,
        fix: { lat: 46.6021, lon: 8.229, accuracyM: 8 },
    });
});

it('reports a denied permission', async () => {
    context.location.permission = 'denied';
    expect(await locateDevice(context)).toEqual({ status: 'denied' });
});

it('reports disabled location services', async () => {
    context.location.servicesEnabled = false;
    expect(await locateDevice(context)).toEqual({ status: 'servicesOff' });
});

it('falls back to a recent fix after the timeout', async () => {
    context.location.cachedFixAgeMs = 60_000;
    expect(await locateWithoutSignal()).toMatchObject({ status: 'located', isStale: true });
});

it('does not fall back to a fix that is an hour old', async () => {
    context.location.cachedFixAgeMs = 3_600_000;
    expect(await locateWithoutSignal()).toEqual({ status: 'timeout' });
});

it('reads no cached position before the permission is granted', async () => {
    context.location.permission = 'undetermined';
    expect(await readCachedPosition(context)).toBeNull();
});
