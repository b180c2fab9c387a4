import * as Location from 'expo-location';

import { locationService } from './location.adapter';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    watchHeadingAsync: jest.fn(),
}));

const library = Location as unknown as Record<string, jest.Mock>;

function mockPosition(accuracy: number | null) {
    library.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 46.5, longitude: 8.25, accuracy },
        timestamp: 1000,
    });
}

it.each([
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
    [{ status: 'denied' }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await locationService.getPermission()).toBe(expected);
});

it('requests high accuracy without the Android settings dialog', async () => {
    mockPosition(8);
    await locationService.getCurrentPosition();
    expect(library.getCurrentPositionAsync).toHaveBeenLastCalledWith({
        accuracy: 4,
        mayShowUserSettingsDialog: false,
    });
});

it.each([null, 0, -1])('treats accuracy %s as unknown', async (accuracy) => {
    mockPosition(accuracy);
    expect((await locationService.getCurrentPosition()).accuracyM).toBeNull();
});

it.each([
    [93, 93],
    [-1, 90],
    [-5, 355],
])('reports trueHeading %i with magHeading 90 as %i', async (trueHeading, expected) => {
    library.watchHeadingAsync.mockImplementation(async (callback) =>
        callback({ trueHeading, magHeading: 90 }),
    );
    const listener = jest.fn();
    await locationService.watchHeading(listener);
    expect(listener).toHaveBeenCalledWith(expected);
});
