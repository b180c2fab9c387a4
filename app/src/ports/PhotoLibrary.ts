import { lightFormat } from 'date-fns/lightFormat';

import type { DatedPhoto } from '../domain/photoDays';
import type { Coordinates } from '../domain/types';
import type { MediaSource } from './MediaPicker';

/** `limited` means that the user permitted a selection of photos only. */
export type PhotoPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export function canReadPhotos(permission: PhotoPermission): boolean {
    return permission === 'granted' || permission === 'limited';
}

export interface PhotoAsset {
    assetId: string;
    takenAt: number | null;
}

/** The system permits reading photos but withholds their location metadata. */
export class PhotoLocationDeniedError extends Error {
    constructor() {
        super('Permission to read photo location metadata is not granted.');
        this.name = 'PhotoLocationDeniedError';
    }
}

/** Read-only access to the photo library. No method downloads an original. */
export interface PhotoLibrary {
    getPermission(): Promise<PhotoPermission>;
    requestPermission(): Promise<PhotoPermission>;
    /** Opens the system selection for `limited` access. May resolve before the user has chosen. */
    selectMorePhotos(): Promise<void>;
    /** Lists permitted photos, newest first. A page shorter than `limit` is the last one. */
    listAssets(offset: number, limit: number): Promise<PhotoAsset[]>;
    /**
     * Resolves with the stored coordinates, unvalidated, or `null` if there are none. Rejects if
     * the asset is unreadable, or with `PhotoLocationDeniedError`.
     */
    readLocation(assetId: string): Promise<Coordinates | null>;
    /** Returns a URI that image components and `MediaProcessor` can load. */
    getImageUri(assetId: string): string;
    /** Reports changes to the library or the permitted selection. Returns the unsubscriber. */
    subscribeToChanges(listener: () => void): () => void;
}

export function toMediaSource(
    photoLibrary: PhotoLibrary,
    { assetId, takenAt }: DatedPhoto,
): MediaSource {
    return {
        uri: photoLibrary.getImageUri(assetId),
        kind: 'photo',
        // Gallery apps identify a photo by its time rather than its file name.
        fileName: lightFormat(takenAt, 'yyyy-MM-dd HH:mm'),
        assetId,
        takenAt,
        durationS: null,
    };
}
