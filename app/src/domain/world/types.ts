import type { ActivityId, FamilyId } from '../catalog';
import type { WorldTier } from '../types';

/** A position in cell widths: x points right, y up and z toward the viewer. */
export interface Point {
    x: number;
    y: number;
    z: number;
}

/** `rock` is a small rock that floats beside an island whose own slots are all taken. */
export type Surface = 'land' | 'water' | 'air' | 'summit' | 'rock';

/** A position that can hold one landmark. */
export interface Slot extends Point {
    index: number;
    surface: Surface;
    region: FamilyId | null;
}

/** The stored assignment of a spot to a slot of one tier. */
export interface WorldSlot {
    spotId: string;
    tier: WorldTier;
    slotIndex: number;
    /** The activity that the slot was chosen for. */
    activityId: ActivityId;
}
