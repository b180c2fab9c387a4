import type { MediaPicker, MediaSource } from '../../app/src/ports/MediaPicker';

export class FakeMediaPicker implements MediaPicker {
    /** The items that the user selects in the next picker. */
    selection: MediaSource[] = [];
    readonly releasedSources: MediaSource[] = [];

    async pickMedia(): Promise<MediaSource[]> {
        return this.selection;
    }

    async releaseMedia(sources: MediaSource[]): Promise<void> {
        this.releasedSources.push(...sources);
    }
}
