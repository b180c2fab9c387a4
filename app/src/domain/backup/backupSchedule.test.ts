import { BackupError } from './backupError';
import { getRetryDelayMs, hasLostMostSpots, isAutomaticBackupDue } from './backupSchedule';

const HOUR = 3_600_000;

describe('getRetryDelayMs', () => {
    it('backs off over five attempts', () => {
        const error = new BackupError('unreachable', '');
        expect([1, 2, 3, 4, 5].map((attemptCount) => getRetryDelayMs(error, attemptCount))).toEqual(
            [5000, 30_000, 120_000, 600_000, null],
        );
    });

    it('waits for a longer Retry-After', () => {
        expect(
            getRetryDelayMs(new BackupError('rateLimited', '', { retryAfterMs: 45_000 }), 1),
        ).toBe(45_000);
    });

    it.each(['signInRequired', 'premiumRequired', 'quotaExceeded'] as const)(
        'does not repeat after %s',
        (code) => {
            expect(getRetryDelayMs(new BackupError(code, ''), 1)).toBeNull();
        },
    );
});

describe('isAutomaticBackupDue', () => {
    it.each([
        ['a day after the last backup', {}, true],
        ['while switched off', { automaticBackup: false }, false],
        ['without a change', { journalChangedAt: null }, false],
        ['within a day', { lastBackupAt: HOUR }, false],
        ['before the first backup', { lastBackupAt: null, journalChangedAt: null }, true],
        ['after a backup dated far in the future', { lastBackupAt: 9000 * HOUR }, true],
    ])('%s', (_name, changes, expected) => {
        const settings = {
            automaticBackup: true,
            lastBackupAt: 0,
            journalChangedAt: 2 * HOUR,
            ...changes,
        };
        expect(isAutomaticBackupDue(settings, 24 * HOUR)).toBe(expected);
    });
});

it.each([
    [300, 1, true],
    [300, 149, true],
    [300, 150, false],
    [10, 0, true],
    [10, 1, false],
    [1, 300, false],
])('hasLostMostSpots(%i, %i) is %s', (backedUpSpotCount, currentSpotCount, expected) => {
    expect(hasLostMostSpots(backedUpSpotCount, currentSpotCount)).toBe(expected);
});
