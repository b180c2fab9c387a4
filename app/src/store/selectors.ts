/** Selectors that combine several slices. */
import { createSelector } from '@reduxjs/toolkit';

import { toLocalDate } from '../domain/dates';
import { canAddSpot, isPremiumActive } from '../domain/premium';
import { getUserHemisphere, type Hemisphere } from '../domain/season';
import { selectNow } from './device.slice';
import type { RootState } from './rootReducer';

export const selectToday = createSelector([selectNow], toLocalDate);

export function selectIsPremium(state: RootState): boolean {
    return isPremiumActive(state.settings, state.device.now);
}

export function selectCanAddSpot(state: RootState): boolean {
    return canAddSpot(state.spots.length, selectIsPremium(state));
}

export function selectHemisphere(state: RootState): Hemisphere {
    return getUserHemisphere(state.settings.lastPosition, state.spots[0]);
}
