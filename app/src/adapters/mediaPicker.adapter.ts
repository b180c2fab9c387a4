import { File, Paths } from 'expo-file-system';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { MediaPicker, MediaSource } from '../ports/MediaPicker';

function toMediaSource(asset: ImagePickerAsset): MediaSource {
    // Android can omit `type`. Only a video has a duration.
    const isVideo = asset.type === 'video' || Boolean(asset.duration);
    return {
        uri: asset.uri,
        kind: isVideo ? 'video' : 'photo',
        fileName: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
        assetId: asset.assetId ?? null,
        takenAt: null,
        durationS: asset.duration ? asset.duration / 1000 : null,
    };
}

export const mediaPicker: MediaPicker = {
    async pickMedia(selectionLimit) {
        // The library reads a limit of 0 as unlimited.
        if (selectionLimit <= 0) {
            return [];
        }
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images', 'videos'],
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit,
            // Without this, one iCloud-only video rejects the whole selection.
            shouldDownloadFromNetwork: true,
        });
        return (assets ?? []).map(toMediaSource);
    },

    async releaseMedia(sources) {
        await Promise.allSettled(
            sources
                .filter(({ uri }) => uri.startsWith(Paths.cache.uri))
                .map(async ({ uri }) => new File(uri).delete()),
        );
    },
};
