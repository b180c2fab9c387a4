import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { FamilyId } from '../../app/src/domain/catalog';
import { createRandomGenerator, hashString } from '../../app/src/domain/random';
import type { Coordinates } from '../../app/src/domain/types';
import type { FakePhoto, FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { getDemoPhotoUri } from './demoAssets';
import { DEMO_SPOTS, type DemoLighting } from './demoSpots';

/** Photos within 45 m of `position`, on `dayCount` days that are `dayStep` days apart. */
interface PhotoSeries {
    position: Coordinates | null;
    firstDate: string;
    photoCount: number;
    families: FamilyId[];
    dayCount?: number;
    dayStep?: number;
    isUnreadable?: boolean;
}

const LIGHTINGS: DemoLighting[] = ['dawn', 'gold', 'dusk', 'dawn', 'gold', 'night', 'dusk'];
const SCATTER_DEGREES = 0.0006;
const SLOW_READ_DELAY_MS = 2000;

const SINGLE_OUTING: PhotoSeries = {
    position: { lat: 46.7343, lon: 8.0232 },
    firstDate: '2024-07-12',
    photoCount: 5,
    dayCount: 2,
    families: ['water', 'forest'],
};
const UNTAGGED: PhotoSeries = {
    position: null,
    firstDate: '2021-01-09',
    photoCount: 620,
    dayCount: 120,
    dayStep: 12,
    families: ['meadow'],
};
const HOME: PhotoSeries = {
    position: { lat: 46.9545, lon: 7.4532 },
    firstDate: '2020-03-01',
    photoCount: 2480,
    dayCount: 310,
    dayStep: 6,
    families: ['meadow', 'sky'],
};

const DEMO_SERIES: PhotoSeries[] = [
    { ...SINGLE_OUTING, photoCount: 18, dayCount: 3 },
    {
        position: { lat: 46.8191, lon: 9.3503 },
        firstDate: '2022-05-03',
        photoCount: 9,
        dayCount: 2,
        families: ['heritage', 'meadow'],
    },
    {
        position: { lat: 46.6689, lon: 8.0236 },
        firstDate: '2025-08-16',
        photoCount: 64,
        dayCount: 4,
        families: ['lake', 'peaks'],
    },
    {
        position: { lat: 46.7742, lon: 8.2716 },
        firstDate: '2023-01-21',
        photoCount: 12,
        dayCount: 3,
        dayStep: 371,
        families: ['snow'],
    },
    {
        position: { lat: 46.9992, lon: 8.3957 },
        firstDate: '2025-04-27',
        photoCount: 7,
        dayCount: 2,
        dayStep: 140,
        families: ['sky', 'lake'],
    },
    {
        position: { lat: 46.6982, lon: 6.3457 },
        firstDate: '2021-10-02',
        photoCount: 4,
        families: ['cave'],
    },
    {
        position: { lat: 46.3905, lon: 8.0228 },
        firstDate: '2025-10-11',
        photoCount: 3,
        families: ['forest'],
    },
    {
        position: { lat: 47.2494, lon: 9.3433 },
        firstDate: '2019-09-14',
        photoCount: 2,
        families: ['peaks'],
    },
    {
        position: { lat: 46.4501, lon: 6.9556 },
        firstDate: '2020-05-23',
        photoCount: 1,
        families: ['meadow'],
    },
    // At spots of the demo journal, on days without a visit.
    {
        position: DEMO_SPOTS[0],
        firstDate: '2019-06-22',
        photoCount: 17,
        dayCount: 4,
        dayStep: 364,
        families: ['lake'],
    },
    { position: DEMO_SPOTS[1], firstDate: '2021-08-21', photoCount: 6, families: ['peaks'] },
    HOME,
    {
        position: { lat: 46.9471, lon: 7.4302 },
        firstDate: '2022-02-07',
        photoCount: 234,
        dayCount: 78,
        dayStep: 14,
        families: ['heritage', 'sky'],
    },
    UNTAGGED,
    {
        position: null,
        firstDate: '2018-04-02',
        photoCount: 3,
        families: ['cave'],
        isUnreadable: true,
    },
];

const LIBRARIES = {
    demo: DEMO_SERIES,
    slow: DEMO_SERIES,
    large: [
        ...DEMO_SERIES,
        { ...HOME, firstDate: '2012-01-01', photoCount: 46_520, dayCount: 2900, dayStep: 1 },
    ],
    single: [SINGLE_OUTING],
    untagged: [UNTAGGED],
    locationDenied: DEMO_SERIES,
    empty: [],
} satisfies Record<string, PhotoSeries[]>;

function createPhotos(series: PhotoSeries): FakePhoto[] {
    const { position, firstDate, photoCount, families, dayCount = 1, dayStep = 1 } = series;
    const getRandomNumber = createRandomGenerator(hashString(firstDate));
    const firstTakenAt = Date.parse(`${firstDate}T08:00:00Z`);
    return Array.from({ length: photoCount }, (_, index) => ({
        assetId: `demo-${firstDate}-${index}`,
        takenAt:
            firstTakenAt +
            (index % dayCount) * dayStep * millisecondsInDay +
            Math.floor(index / dayCount) * 7 * millisecondsInMinute,
        position: position && {
            lat: position.lat + (getRandomNumber() - 0.5) * SCATTER_DEGREES,
            lon: position.lon + (getRandomNumber() - 0.5) * SCATTER_DEGREES,
        },
        uri: getDemoPhotoUri(
            `${families[index % 3 === 2 ? families.length - 1 : 0]}-${LIGHTINGS[index % LIGHTINGS.length]}`,
        ),
        isUnreadable: series.isUnreadable,
    }));
}

export function loadDemoLibrary(
    photoLibrary: FakePhotoLibrary,
    name: keyof typeof LIBRARIES,
): void {
    photoLibrary.readDelayMs = name === 'slow' ? SLOW_READ_DELAY_MS : 0;
    photoLibrary.isLocationDenied = name === 'locationDenied';
    photoLibrary.setPhotos(LIBRARIES[name].flatMap(createPhotos));
}
