import type { LocationPermission, PositionFix } from '../ports/LocationService';
import type { ServiceContext } from './context';

export const LOCATION_TIMEOUT_MS = 12_000;
const MAX_FALLBACK_AGE_MS = 10 * 60_000;

export type LocateResult =
    | { status: 'located'; fix: PositionFix; isStale: boolean }
    | { status: 'denied' | 'servicesOff' | 'timeout' };

export function isLocationAllowed(permission: LocationPermission): boolean {
    return permission === 'granted' || permission === 'approximate';
}

function waitForFix({ location }: ServiceContext): Promise<PositionFix | null> {
    return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
        location
            .getCurrentPosition()
            .then(resolve, () => resolve(null))
            .finally(() => clearTimeout(timer));
    });
}

/** Requests permission and a fix. After the timeout, a recent fix is returned as stale. */
export async function locateDevice(context: ServiceContext): Promise<LocateResult> {
    const { clock, location } = context;
    // iOS reports the permission as denied while the services are off, so they are checked first.
    if (!(await location.areServicesEnabled())) {
        return { status: 'servicesOff' };
    }
    if (!isLocationAllowed(await location.requestPermission())) {
        return { status: 'denied' };
    }
    const fix = await waitForFix(context);
    if (fix) {
        return { status: 'located', fix, isStale: false };
    }
    const lastFix = await location.getLastKnownPosition();
    if (lastFix && clock.now() - lastFix.timestamp <= MAX_FALLBACK_AGE_MS) {
        return { status: 'located', fix: lastFix, isStale: true };
    }
    return { status: 'timeout' };
}

/** Returns the system's cached fix without a permission prompt and without starting the GPS. */
export async function readCachedPosition({
    location,
}: ServiceContext): Promise<PositionFix | null> {
    const permission = await location.getPermission();
    return isLocationAllowed(permission) ? location.getLastKnownPosition() : null;
}
