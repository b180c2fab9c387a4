import { ACTIVITIES, FAMILIES } from '../../app/src/domain/catalog';
import type { WorldSpot } from '../../app/src/domain/world/slotAssignment';

/** A prime above every family's size: it visits all activities, but not in catalog order. */
const ACTIVITY_STRIDE = 23;

/** Returns spots that cycle through the activities of every family, or of `familyId` alone. */
export function createWorldSpots(spotCount: number, familyId?: string): WorldSpot[] {
    const activityGroups = FAMILIES.filter(({ id }) => id === (familyId ?? id)).map(({ id }) =>
        ACTIVITIES.filter((activity) => activity.familyId === id),
    );
    if (activityGroups.length === 0) {
        throw new Error(`familyId "${familyId}" is not in the catalog`);
    }
    return Array.from({ length: spotCount }, (_, index) => {
        const activities = activityGroups[index % activityGroups.length];
        const round = Math.floor(index / activityGroups.length);
        return {
            id: `spot-${index + 1}`,
            activityId: activities[(round * ACTIVITY_STRIDE) % activities.length].id,
        };
    });
}
