import { millisecondsInDay } from 'date-fns/constants';

import type { Settings } from '../settings';
import { isTransientError } from './backupError';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MIN_LOST_SPOT_COUNT = 10;

/** Returns the delay before the next attempt, or `null` if the request must not be repeated. */
export function getRetryDelayMs(error: unknown, attemptCount: number): number | null {
    if (!isTransientError(error) || attemptCount > RETRY_DELAYS_MS.length) {
        return null;
    }
    return Math.max(RETRY_DELAYS_MS[attemptCount - 1], error.details.retryAfterMs ?? 0);
}

/** An automatic backup runs after a change, at most once in 24 hours. */
export function isAutomaticBackupDue(
    {
        automaticBackup,
        lastBackupAt,
        journalChangedAt,
    }: Pick<Settings, 'automaticBackup' | 'lastBackupAt' | 'journalChangedAt'>,
    now: number,
): boolean {
    if (!automaticBackup) {
        return false;
    }
    if (lastBackupAt === null) {
        return true;
    }
    // The absolute value keeps a wrong clock on an earlier day from suspending backups.
    return journalChangedAt !== null && Math.abs(now - lastBackupAt) >= millisecondsInDay;
}

/**
 * Such a journal needs a confirmation to replace its own backup. The ETag is stored outside the
 * database, so it still matches after the database was lost or rolled back.
 */
export function hasLostMostSpots(backedUpSpotCount: number, currentSpotCount: number): boolean {
    const lostSpotCount = backedUpSpotCount - currentSpotCount;
    return lostSpotCount >= MIN_LOST_SPOT_COUNT && lostSpotCount > currentSpotCount;
}
