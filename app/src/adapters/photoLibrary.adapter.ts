import {
    addListener,
    Asset,
    AssetField,
    getPermissionsAsync,
    MediaType,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
    type Location,
    type PermissionResponse,
} from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { Coordinates } from '../domain/types';
import {
    PhotoLocationDeniedError,
    type PhotoAsset,
    type PhotoLibrary,
    type PhotoPermission,
} from '../ports/PhotoLibrary';

/** An `assetId` is the bare identifier, as in the image picker. The class API uses it as a URI. */
const URI_PREFIX = Platform.OS === 'ios' ? 'ph://' : 'content://media/external/images/media/';

function getImageUri(assetId: string): string {
    return URI_PREFIX + assetId;
}

function toAssetId(uri: string): string {
    return uri.slice(Platform.OS === 'ios' ? URI_PREFIX.length : uri.lastIndexOf('/') + 1);
}

function toPhotoPermission({
    granted,
    status,
    accessPrivileges,
}: PermissionResponse): PhotoPermission {
    if (granted) {
        return accessPrivileges === 'limited' ? 'limited' : 'granted';
    }
    return status === 'undetermined' ? 'undetermined' : 'denied';
}

/**
 * `Asset.getLocation` reports a missing ACCESS_MEDIA_LOCATION permission as "no location", which
 * the scan would index permanently. The legacy call rejects instead, without a specific error code.
 */
async function readAndroidLocation(assetId: string): Promise<Location | null> {
    try {
        const { exif, location } = await getAssetInfoAsync(assetId);
        // The call resolves without `exif` if the file cannot be opened.
        if (!exif) {
            throw new Error(`Cannot open the file of assetId ${assetId}`);
        }
        return location ?? null;
    } catch (error) {
        if (error instanceof Error && error.message.includes('ACCESS_MEDIA_LOCATION')) {
            throw new PhotoLocationDeniedError();
        }
        throw error;
    }
}

export const photoLibrary: PhotoLibrary = {
    getImageUri,

    async getPermission(): Promise<PhotoPermission> {
        return toPhotoPermission(await getPermissionsAsync(false, ['photo']));
    },

    async requestPermission(): Promise<PhotoPermission> {
        return toPhotoPermission(await requestPermissionsAsync(false, ['photo']));
    },

    selectMorePhotos(): Promise<void> {
        return presentPermissionsPicker(['photo']);
    },

    async listAssets(offset: number, limit: number): Promise<PhotoAsset[]> {
        const page = await new Query()
            .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
            .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
            .limit(limit)
            .offset(offset)
            .exeForMetadata();
        // Android reports a missing creation time as null or 0.
        return page.map(({ id, creationTime, modificationTime }) => ({
            assetId: toAssetId(id),
            takenAt: creationTime || modificationTime || null,
        }));
    },

    async readLocation(assetId: string): Promise<Coordinates | null> {
        // On iOS, `getInfo`, `getUri` and `getExif` would download an iCloud original.
        const location =
            Platform.OS === 'ios'
                ? await new Asset(getImageUri(assetId)).getLocation()
                : await readAndroidLocation(assetId);
        return location ? { lat: location.latitude, lon: location.longitude } : null;
    },

    subscribeToChanges(listener: () => void): () => void {
        const subscription = addListener(listener);
        return () => subscription.remove();
    },
};
