import type { Coordinates } from './types';

export const LANGUAGES = ['en', 'fr', 'de', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Preferences and cached account state of one installation. No snapshot contains them. */
export interface Settings {
    language: Language;
    onboardingCompleted: boolean;
    notifications: boolean;
    activeLayerId: string;
    recentLayerIds: string[];
    mapViewport: (Coordinates & { zoom: number }) | null;
    lastPosition: Coordinates | null;
    premium: boolean;
    premiumExpiresAt: number | null;
    backupUserId: string | null;
    backupEmail: string | null;
    /** ETag of the server snapshot that this journal was last backed up to or restored from. */
    backupEtag: string | null;
    lastBackupAt: number | null;
    lastBackupSpotCount: number | null;
    /** `createdAt` of a snapshot that was sent without the server's response arriving. */
    pendingBackupAt: number | null;
    /** Instant of the last change that no backup contains, else `null`. */
    journalChangedAt: number | null;
    automaticBackup: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    language: 'en',
    onboardingCompleted: false,
    notifications: false,
    activeLayerId: 'outdoor',
    recentLayerIds: [],
    mapViewport: null,
    lastPosition: null,
    premium: false,
    premiumExpiresAt: null,
    backupUserId: null,
    backupEmail: null,
    backupEtag: null,
    lastBackupAt: null,
    lastBackupSpotCount: null,
    pendingBackupAt: null,
    journalChangedAt: null,
    automaticBackup: false,
};

export function isLanguage(languageCode: string | null): languageCode is Language {
    return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language of `deviceLanguageCodes`, else English. */
export function chooseLanguage(deviceLanguageCodes: readonly string[]): Language {
    return deviceLanguageCodes.find(isLanguage) ?? DEFAULT_SETTINGS.language;
}
