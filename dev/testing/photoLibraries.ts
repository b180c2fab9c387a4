/** Generated photo libraries for tests and benchmarks. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../app/src/domain/geo';
import type { LocatedPhoto } from '../../app/src/domain/photoClusters';
import type { DatedPhoto } from '../../app/src/domain/photoDays';
import { createRandomGenerator, type RandomGenerator } from '../../app/src/domain/random';
import type { Coordinates } from '../../app/src/domain/types';
import type { FakePhoto } from '../fakes/FakePhotoLibrary';

const FIRST_TAKEN_AT = Date.parse('2020-07-01T10:00:00Z');
export const ORIGIN: Coordinates = { lat: 46.5, lon: 8.25 };

/** A planar approximation, for offsets of a few kilometers away from the poles. */
export function offsetPosition(
    { lat, lon }: Coordinates,
    northM: number,
    eastM: number = 0,
): Coordinates {
    const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
    return {
        lat: lat + northM / metersPerDegree,
        lon: lon + eastM / metersPerDegree / Math.cos(lat * RADIANS_PER_DEGREE),
    };
}

/** Builds `<name>-0`, `<name>-1` ... in turn on `dayCount` consecutive days from 1 July 2020. */
export function buildPhotos(
    name: string,
    position: Coordinates,
    photoCount: number,
    dayCount: number = 1,
): DatedPhoto[] {
    return Array.from({ length: photoCount }, (_, index) => {
        const takenAt = FIRST_TAKEN_AT + (index % dayCount) * millisecondsInDay + index;
        return {
            ...position,
            assetId: `${name}-${index}`,
            takenAt,
            localDate: new Date(takenAt).toISOString().slice(0, 10),
        };
    });
}

export function toFakePhoto({ assetId, takenAt, lat, lon }: LocatedPhoto): FakePhoto {
    return { assetId, takenAt, position: { lat, lon } };
}

/** Offsets `center` by a normally distributed distance on each axis (Box-Muller transform). */
function scatterPosition(
    center: Coordinates,
    deviationM: number,
    getRandomNumber: RandomGenerator,
): Coordinates {
    const distanceM = deviationM * Math.sqrt(-2 * Math.log(1 - getRandomNumber()));
    const angle = 2 * Math.PI * getRandomNumber();
    return offsetPosition(center, distanceM * Math.cos(angle), distanceM * Math.sin(angle));
}

function generatePhotos(
    photoCount: number,
    getPosition: (index: number) => Coordinates,
): LocatedPhoto[] {
    return Array.from({ length: photoCount }, (_, index) => {
        const { lat, lon } = getPosition(index);
        // As long as an iOS identifier, which matters for memory measurements.
        const assetId = `${String(index).padStart(36, '0')}/L0/001`;
        return { assetId, lat, lon, takenAt: FIRST_TAKEN_AT + index * 45 * millisecondsInMinute };
    });
}

/** 60% of the photos are at home, and the others at stops of about ten photos each. */
export function generateHomeLibrary(photoCount: number, seed: number): LocatedPhoto[] {
    const getRandomNumber = createRandomGenerator(seed);
    const home = scatterPosition(ORIGIN, 50_000, getRandomNumber);
    let stop = home;
    return generatePhotos(photoCount, (index) => {
        if (index % 25 === 0) {
            const isNewOuting = index % 125 === 0;
            stop = isNewOuting
                ? scatterPosition(home, 80_000, getRandomNumber)
                : scatterPosition(stop, 1500, getRandomNumber);
        }
        return scatterPosition(getRandomNumber() < 0.6 ? home : stop, 25, getRandomNumber);
    });
}

/** Winding trails of 250 photos each, taken 20 to 120 m apart. */
export function generateTrailLibrary(photoCount: number, seed: number): LocatedPhoto[] {
    const getRandomNumber = createRandomGenerator(seed);
    let position = ORIGIN;
    let heading = 0;
    return generatePhotos(photoCount, (index) => {
        const stepM = 20 + 100 * getRandomNumber();
        heading += getRandomNumber() - 0.5;
        position =
            index % 250 === 0
                ? scatterPosition(ORIGIN, 120_000, getRandomNumber)
                : offsetPosition(position, stepM * Math.cos(heading), stepM * Math.sin(heading));
        return position;
    });
}

/** 40% of the photos cover one town, which gives hundreds of frequent locations. */
export function generateTownLibrary(photoCount: number, seed: number): LocatedPhoto[] {
    const getRandomNumber = createRandomGenerator(seed);
    const trailPhotos = generateTrailLibrary(photoCount, seed);
    return generatePhotos(photoCount, (index) =>
        index % 250 < 100 ? scatterPosition(ORIGIN, 1200, getRandomNumber) : trailPhotos[index],
    );
}
