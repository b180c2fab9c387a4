import { calculateDistanceM } from '../domain/geo';
import type { PositionFix } from '../ports/LocationService';
import * as locationService from '../services/location.service';
import { positionChanged } from './device.slice';
import type { AppThunk } from './types';

/** The stored position only selects the hemisphere and the sun's elevation. */
const STORED_POSITION_TOLERANCE_M = 1000;

export function recordPosition(fix: PositionFix): AppThunk {
    return async (dispatch, _getState, { settings }) => {
        dispatch(positionChanged(fix));
        const { lastPosition } = settings.get();
        if (!lastPosition || calculateDistanceM(lastPosition, fix) > STORED_POSITION_TOLERANCE_M) {
            // The fix stays usable when the write fails, for example on a full disk.
            await settings
                .update({ lastPosition: { lat: fix.lat, lon: fix.lon } })
                .catch(() => undefined);
        }
    };
}

/** Asks for permission when needed, waits for a fix and records it. */
export function locateDevice(): AppThunk<locationService.LocateResult> {
    return async (dispatch, _getState, context) => {
        const result = await locationService.locateDevice(context);
        if (result.status === 'located') {
            await dispatch(recordPosition(result.fix));
        }
        return result;
    };
}

export function refreshCachedPosition(): AppThunk {
    return async (dispatch, _getState, context) => {
        const fix = await locationService.readCachedPosition(context);
        if (fix) {
            await dispatch(recordPosition(fix));
        } else {
            dispatch(positionChanged(null));
        }
    };
}
