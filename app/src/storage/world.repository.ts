import type { WorldTier } from '../domain/types';
import type { WorldSpot } from '../domain/world/slotAssignment';
import type { WorldSlot } from '../domain/world/types';
import type { Transaction } from './database';
import { insertRows } from './sql';

const SLOT_COLUMNS = ['spotId', 'tier', 'slotIndex', 'activityId'] as const;

/** Returns every spot, oldest first. */
export function listWorldSpots(transaction: Transaction): Promise<WorldSpot[]> {
    return transaction.queryRows('SELECT id, activityId FROM spots ORDER BY createdAt, id');
}

export function listTierSlots(transaction: Transaction, tier: WorldTier): Promise<WorldSlot[]> {
    return transaction.queryRows('SELECT * FROM worldSlots WHERE tier = ?', [tier]);
}

export function insertWorldSlots(
    transaction: Transaction,
    slots: readonly WorldSlot[],
): Promise<void> {
    return insertRows(transaction, 'worldSlots', SLOT_COLUMNS, slots);
}

/** Deletes the slots of `tier` that were chosen for an activity that their spot no longer has. */
export function deleteOutdatedSlots(transaction: Transaction, tier: WorldTier): Promise<void> {
    return transaction.runStatement(
        `DELETE FROM worldSlots
        WHERE tier = ? AND activityId != (SELECT activityId FROM spots WHERE id = spotId)`,
        [tier],
    );
}
