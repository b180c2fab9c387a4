import type { Coordinates } from '../domain/types';

/** `approximate` is a grant without precise location. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

export interface PositionFix extends Coordinates {
    accuracyM: number | null;
    timestamp: number;
}

export type Unsubscribe = () => void;

export interface LocationService {
    getPermission(): Promise<LocationPermission>;
    requestPermission(): Promise<LocationPermission>;
    areServicesEnabled(): Promise<boolean>;
    /** Has no timeout: stays pending while the device has no fix. */
    getCurrentPosition(): Promise<PositionFix>;
    getLastKnownPosition(): Promise<PositionFix | null>;
    watchPosition(listener: (fix: PositionFix) => void): Promise<Unsubscribe>;
    /** Reports compass degrees clockwise from north. Rejects on a device without a compass. */
    watchHeading(listener: (headingDegrees: number) => void): Promise<Unsubscribe>;
}
