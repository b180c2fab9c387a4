import type { MediaKind } from '../domain/types';

/** A photo or video outside the app's storage. */
export interface MediaSource {
    uri: string;
    kind: MediaKind;
    /** Identifies the item in messages to the user. */
    fileName: string;
    assetId: string | null;
    takenAt: number | null;
    durationS: number | null;
}

export interface MediaPicker {
    /** Opens the system picker. Resolves with no items when the user cancels. */
    pickMedia(selectionLimit: number): Promise<MediaSource[]>;
    /** Deletes the picker's temporary copies of `sources`. Library originals are not affected. */
    releaseMedia(sources: MediaSource[]): Promise<void>;
}
