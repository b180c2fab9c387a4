import { z } from 'zod';

import type { Settings } from '../settings';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;

/** The server validates the address fully. This catches typing errors before a request. */
export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

/** Accepts a code as it is typed or pasted, such as "482 713" or "Your code is 482713". */
export function extractCodeDigits(text: string): string {
    return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function isSignedIn(settings: Pick<Settings, 'backupEmail'>): boolean {
    return settings.backupEmail !== null;
}

/** The server refused the token. `backupUserId` stays, so the same account resumes its backup. */
export function isSessionExpired(
    settings: Pick<Settings, 'backupEmail' | 'backupUserId'>,
): boolean {
    return !isSignedIn(settings) && settings.backupUserId !== null;
}
