import * as Location from 'expo-location';

import type { LocationPermission, LocationService, PositionFix } from '../ports/LocationService';

// Android's dialog for the network provider rejects the request when declined, even with GPS on.
const POSITION_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
};

function toPermission({
    status,
    ios,
    android,
}: Location.LocationPermissionResponse): LocationPermission {
    if (status !== 'granted') {
        return status;
    }
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
        ? 'approximate'
        : 'granted';
}

function toFix({ coords, timestamp }: Location.LocationObject): PositionFix {
    const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
    return { lat: coords.latitude, lon: coords.longitude, accuracyM, timestamp };
}

export const locationService: LocationService = {
    getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
    areServicesEnabled: () => Location.hasServicesEnabledAsync(),
    getCurrentPosition: async () => toFix(await Location.getCurrentPositionAsync(POSITION_OPTIONS)),

    async getLastKnownPosition() {
        const position = await Location.getLastKnownPositionAsync();
        return position && toFix(position);
    },

    async watchPosition(listener) {
        const subscription = await Location.watchPositionAsync(
            { ...POSITION_OPTIONS, distanceInterval: 2, timeInterval: 1000 },
            (position) => listener(toFix(position)),
        );
        return () => subscription.remove();
    },

    async watchHeading(listener) {
        // `trueHeading` is -1 until the device has a position for the magnetic declination.
        // Android does not normalize it, so a western declination can make it negative.
        const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
            listener(((trueHeading === -1 ? magHeading : trueHeading) + 360) % 360),
        );
        return () => subscription.remove();
    },
};
