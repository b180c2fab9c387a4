import { ACTIVITIES, FAMILIES } from '../catalog';
import { getLandmarkId } from './landmarks';

test.each(FAMILIES)('the $id family has at least four landmarks', ({ id }) => {
    const activities = ACTIVITIES.filter(({ familyId }) => familyId === id);

    expect(
        new Set(activities.map((activity) => getLandmarkId(activity.id))).size,
    ).toBeGreaterThanOrEqual(4);
});
