import * as MediaLibrary from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { PhotoLocationDeniedError } from '../ports/PhotoLibrary';
import { photoLibrary } from './photoLibrary.adapter';

const mockQuery = {
    eq: jest.fn().mockReturnThis(),
    orderBy: jest.fn().mockReturnThis(),
    limit: jest.fn().mockReturnThis(),
    offset: jest.fn().mockReturnThis(),
    exeForMetadata: jest.fn(),
};

jest.mock('expo-media-library', () => ({
    AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
    MediaType: { IMAGE: 'image' },
    Query: jest.fn(() => mockQuery),
    // The methods that download an iCloud original are absent, so calling one fails the test.
    Asset: jest.fn(() => ({ getLocation: async () => ({ latitude: 46.5, longitude: 8.25 }) })),
    addListener: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    presentPermissionsPicker: jest.fn(),
}));
jest.mock('expo-media-library/legacy', () => ({ getAssetInfoAsync: jest.fn() }));

const [ASSET_URI, ASSET_ID] =
    Platform.OS === 'ios'
        ? ['ph://9F98/L0/001', '9F98/L0/001']
        : ['content://media/external/images/media/42', '42'];

describe('photoLibrary', () => {
    it.each([
        ['granted', { granted: true, status: 'granted', accessPrivileges: 'all' }],
        ['limited', { granted: true, status: 'granted', accessPrivileges: 'limited' }],
        ['denied', { granted: false, status: 'denied', accessPrivileges: 'none' }],
        ['undetermined', { granted: false, status: 'undetermined', accessPrivileges: 'none' }],
    ])('reports the permission %s', async (expected, response) => {
        (MediaLibrary.getPermissionsAsync as jest.Mock).mockResolvedValue(response);
        expect(await photoLibrary.getPermission()).toBe(expected);
    });

    it('requests access to photos only', async () => {
        await photoLibrary.requestPermission();
        expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
    });

    it('limits the selection picker to photos', async () => {
        await photoLibrary.selectMorePhotos();
        expect(MediaLibrary.presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
    });

    it('queries one page of images, newest first', async () => {
        mockQuery.exeForMetadata.mockResolvedValue([]);
        await photoLibrary.listAssets(2000, 1000);
        expect(mockQuery.eq).toHaveBeenCalledWith('mediaType', 'image');
        expect(mockQuery.orderBy).toHaveBeenCalledWith({ key: 'creationTime', ascending: false });
        expect(mockQuery.offset).toHaveBeenCalledWith(2000);
        expect(mockQuery.limit).toHaveBeenCalledWith(1000);
    });

    it.each([
        [1000, 1000],
        [null, 2000],
        [0, 2000],
    ])('lists an asset with creationTime %s as taken at %d', async (creationTime, takenAt) => {
        mockQuery.exeForMetadata.mockResolvedValue([
            { id: ASSET_URI, creationTime, modificationTime: 2000 },
        ]);
        expect(await photoLibrary.listAssets(0, 1)).toEqual([{ assetId: ASSET_ID, takenAt }]);
    });

    it('converts an assetId back to its URI', () => {
        expect(photoLibrary.getImageUri(ASSET_ID)).toBe(ASSET_URI);
    });

    it('removes its change listener on unsubscription', () => {
        const remove = jest.fn();
        jest.mocked(MediaLibrary.addListener).mockReturnValue({ remove });
        photoLibrary.subscribeToChanges(jest.fn())();
        expect(remove).toHaveBeenCalledTimes(1);
    });

    if (Platform.OS === 'ios') {
        it('reads a location through the prefixed asset, without the legacy call', async () => {
            expect(await photoLibrary.readLocation(ASSET_ID)).toEqual({
                lat: 46.5,
                lon: 8.25,
            });
            expect(MediaLibrary.Asset).toHaveBeenCalledWith('ph://9F98/L0/001');
            expect(getAssetInfoAsync).not.toHaveBeenCalled();
        });
    } else {
        const getAssetInfo = getAssetInfoAsync as jest.Mock;

        it.each([
            [
                { latitude: 47, longitude: 9 },
                { lat: 47, lon: 9 },
            ],
            [null, null],
        ])('reads the legacy location %j as %j', async (location, expected) => {
            getAssetInfo.mockResolvedValue({ exif: {}, location });
            expect(await photoLibrary.readLocation('42')).toEqual(expected);
        });

        it('reports a missing ACCESS_MEDIA_LOCATION permission', async () => {
            getAssetInfo.mockRejectedValue(
                new Error(
                    'Cannot access ExifInterface because of missing ACCESS_MEDIA_LOCATION permission',
                ),
            );
            await expect(photoLibrary.readLocation('42')).rejects.toThrow(PhotoLocationDeniedError);
        });

        it('rejects when the call resolves without having opened the file', async () => {
            getAssetInfo.mockResolvedValue({ id: '42' });
            await expect(photoLibrary.readLocation('42')).rejects.toThrow(
                'Cannot open the file of assetId 42',
            );
        });

        it('passes on the error of an unreadable file', async () => {
            getAssetInfo.mockRejectedValue(new Error('Could not read file'));
            await expect(photoLibrary.readLocation('42')).rejects.toThrow('Could not read file');
        });
    }
});
