import { buildPhotos, ORIGIN } from '../../../dev/testing/photoLibraries';
import {
    type DatedPhoto,
    estimatePhotoDate,
    groupPhotosByDay,
    selectPhotosAcrossDays,
} from './photoDays';

function countPhotosPerDay(photos: DatedPhoto[]) {
    return groupPhotosByDay(photos).map((day) => day.photos.length);
}

describe('estimatePhotoDate', () => {
    afterEach(() => jest.restoreAllMocks());

    it.each([
        ['00:30 in Zurich, device in Zurich', '2024-06-14T22:30Z', 8.5, 2, '2024-06-15'],
        ['00:10 in Galicia, device in Spain', '2024-06-14T22:10Z', -8.5, 2, '2024-06-15'],
        ['19:00 in California, device in Zurich', '2024-06-16T02:00Z', -119.5, 2, '2024-06-15'],
        ['07:00 in Zurich, device in California', '2024-06-15T05:00Z', 8.5, -7, '2024-06-15'],
        ['09:00 in New Zealand, device in Zurich', '2024-06-14T21:00Z', 172, 2, '2024-06-15'],
        ['12:00 in Samoa, device in Samoa', '2024-06-14T23:00Z', -172, 13, '2024-06-15'],
    ])('dates a photo taken at %s', (_, instant, lon, deviceOffsetHours, expectedDate) => {
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60 * deviceOffsetHours);
        expect(
            estimatePhotoDate({ assetId: 'a', lat: 10, lon, takenAt: Date.parse(instant) }),
        ).toBe(expectedDate);
    });
});

describe('groupPhotosByDay', () => {
    it('orders the days and their photos from oldest to newest', () => {
        const days = groupPhotosByDay(buildPhotos('p', ORIGIN, 3, 2).reverse());
        expect(days).toMatchObject([
            { localDate: '2020-07-01', photos: [{ assetId: 'p-0' }, { assetId: 'p-2' }] },
            { localDate: '2020-07-02', photos: [{ assetId: 'p-1' }] },
        ]);
    });
});

describe('selectPhotosAcrossDays', () => {
    it('gives the unused share of a day with few photos to the other days', () => {
        const photos = [
            ...buildPhotos('busy', ORIGIN, 400, 2),
            ...buildPhotos('quiet', ORIGIN, 12, 3),
        ];
        expect(countPhotosPerDay(selectPhotosAcrossDays(groupPhotosByDay(photos), 50))).toEqual([
            23, 23, 4,
        ]);
    });

    it('covers the whole time span when there are more days than maxCount', () => {
        const selection = selectPhotosAcrossDays(
            groupPhotosByDay(buildPhotos('p', ORIGIN, 60, 30)),
            3,
        );
        expect(selection.map(({ localDate }) => localDate)).toEqual([
            '2020-07-06',
            '2020-07-16',
            '2020-07-26',
        ]);
    });

    it('selects every photo of a group below maxCount', () => {
        expect(
            selectPhotosAcrossDays(groupPhotosByDay(buildPhotos('p', ORIGIN, 7, 2)), 50),
        ).toHaveLength(7);
    });
});
