import fc from 'fast-check';

import { buildPhotos, offsetPosition, ORIGIN } from '../../../dev/testing/photoLibraries';
import { calculateDistanceM } from './geo';
import {
    clusterPhotos,
    getCentroid,
    isUsablePhotoPosition,
    type LocatedPhoto,
} from './photoClusters';
import { toCartesianPoint, toCoordinates } from './proximityGrid';
import type { Coordinates } from './types';

/** Each `assetId` and `takenAt` is the photo's index. */
function toPhotos(positions: Coordinates[]): LocatedPhoto[] {
    return positions.map((position, index) => ({
        ...position,
        assetId: String(index),
        takenAt: index,
    }));
}

describe('clusterPhotos', () => {
    it('returns no cluster for no photos', () => {
        expect(clusterPhotos([])).toEqual([]);
    });

    it('describes a cluster by its centroid, assets and time span', () => {
        const photos = [
            { assetId: 'a', lat: 46.5, lon: 8.25, takenAt: 3000 },
            { assetId: 'b', lat: 46.5004, lon: 8.2506, takenAt: 1000 },
        ];
        expect(clusterPhotos(photos)).toEqual([
            {
                centroidLat: expect.closeTo(46.5002, 7),
                centroidLon: expect.closeTo(8.2503, 7),
                assetIds: expect.arrayContaining(['a', 'b']),
                firstAt: 1000,
                lastAt: 3000,
            },
        ]);
    });

    it.each([
        [149.9, 1],
        [150.1, 2],
    ])('puts two photos %d m apart into %d cluster(s)', (distanceM, clusterCount) => {
        expect(clusterPhotos(toPhotos([ORIGIN, offsetPosition(ORIGIN, distanceM)]))).toHaveLength(
            clusterCount,
        );
    });

    it('splits a 5 km walk with a photo every 100 m into clusters of at most three photos', () => {
        const walk = Array.from({ length: 51 }, (_, index) => offsetPosition(ORIGIN, index * 100));
        const sizes = clusterPhotos(toPhotos(walk)).map(({ assetIds }) => assetIds.length);
        expect(Math.max(...sizes)).toBeLessThanOrEqual(3);
        expect(sizes.length).toBeGreaterThanOrEqual(17);
    });

    it('keeps a stop together although an earlier photo reaches half of it', () => {
        const photos = [
            ...buildPhotos('approach', offsetPosition(ORIGIN, -140), 1),
            ...buildPhotos('south', ORIGIN, 5),
            ...buildPhotos('north', offsetPosition(ORIGIN, 30), 5),
        ];
        const stop = clusterPhotos(photos).find(({ assetIds }) => assetIds.includes('south-0'));
        expect(stop?.assetIds).toContain('north-0');
    });

    it.each([
        ['null', { lat: null, lon: null }],
        ['half null', { lat: null, lon: 8.25 }],
        ['undefined', {}],
        ['NaN', { lat: NaN, lon: 8.25 }],
        ['infinite', { lat: 46.5, lon: Infinity }],
        ['out of the latitude range', { lat: 90.1, lon: 8.25 }],
        ['out of the longitude range', { lat: 46.5, lon: -180.1 }],
        ['exactly (0, 0)', { lat: 0, lon: 0 }],
    ])('skips a position that is %s', (_, position) => {
        expect(clusterPhotos(toPhotos([position as Coordinates]))).toEqual([]);
    });

    it('keeps positions with a single zero coordinate', () => {
        expect(
            clusterPhotos(
                toPhotos([
                    { lat: 45, lon: 0 },
                    { lat: 0, lon: 37 },
                ]),
            ),
        ).toHaveLength(2);
    });

    it('joins photos across the antimeridian and centers the cluster on it', () => {
        const clusters = clusterPhotos(
            toPhotos([
                { lat: -16.8, lon: 179.9996 },
                { lat: -16.8, lon: -179.9996 },
            ]),
        );
        expect(clusters).toHaveLength(1);
        expect(calculateDistanceM(getCentroid(clusters[0]), { lat: -16.8, lon: 180 })).toBeLessThan(
            0.01,
        );
    });
});

describe('clusterPhotos properties', () => {
    const parameters = { seed: 150, numRuns: 300 };
    const centers = fc.oneof(
        fc
            .record({
                lat: fc.integer({ min: -90_000, max: 90_000 }),
                lon: fc.integer({ min: -180_000, max: 180_000 }),
            })
            .map(({ lat, lon }) => ({ lat: lat / 1000, lon: lon / 1000 })),
        fc.constantFrom(
            { lat: 90, lon: 0 },
            { lat: -90, lon: 0 },
            { lat: -16.8, lon: 180 },
            { lat: 0, lon: 0 },
        ),
    );

    /** Photos whose offset from a common center is at most `maxOffsetM` on each Cartesian axis. */
    function generatePhotos(maxOffsetM: number) {
        const offset = fc.integer({ min: -maxOffsetM, max: maxOffsetM });
        const offsets = fc.array(fc.tuple(offset, offset, offset), {
            minLength: 1,
            maxLength: 120,
            size: 'max',
        });
        return fc
            .tuple(centers.map(toCartesianPoint), offsets)
            .map(([{ x, y, z }, deltas]) =>
                toPhotos(
                    deltas.map((delta) =>
                        toCoordinates({ x: x + delta[0], y: y + delta[1], z: z + delta[2] }),
                    ),
                ),
            );
    }

    it('puts every usable photo into exactly one cluster', () => {
        fc.assert(
            fc.property(generatePhotos(500), (photos) => {
                const clusteredIds = clusterPhotos(photos).flatMap(({ assetIds }) => assetIds);
                const usableIds = photos
                    .filter(isUsablePhotoPosition)
                    .map(({ assetId }) => assetId);
                expect(clusteredIds.sort()).toEqual(usableIds.sort());
            }),
            parameters,
        );
    });

    it('gives every cluster a seed photo within 150 m of all its photos', () => {
        fc.assert(
            fc.property(generatePhotos(500), (photos) => {
                for (const { assetIds } of clusterPhotos(photos)) {
                    const members = assetIds.map((assetId) => photos[Number(assetId)]);
                    const radii = members.map((seed) =>
                        Math.max(...members.map((member) => calculateDistanceM(seed, member))),
                    );
                    expect(Math.min(...radii)).toBeLessThanOrEqual(150.000001);
                }
            }),
            parameters,
        );
    });

    it('makes one cluster of an isolated set whose photos are within 150 m of each other', () => {
        fc.assert(
            // The diagonal of a cube with an 86 m edge is 149 m.
            fc.property(generatePhotos(43), (photos) => {
                fc.pre(photos.some(isUsablePhotoPosition));
                expect(clusterPhotos(photos)).toHaveLength(1);
            }),
            parameters,
        );
    });
});
