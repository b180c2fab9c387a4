import { buildSpotSummary } from '../../../../dev/testing/builders';
import { PHONE_MAP_SIZE } from '../../../../dev/testing/mapFixtures';
import {
    type ClusterMarker,
    createSpotIndex,
    expandCluster,
    getMarkers,
    haveSameMarkers,
} from './spotClusters';

function buildSpots(...positions: [lat: number, lon: number][]) {
    return positions.map(([lat, lon], index) =>
        buildSpotSummary({ id: `spot-${index}`, lat, lon }),
    );
}

const NEARBY_SPOTS = buildSpots([46.5, 8.25], [46.5, 8.26]);
const NEARBY_CENTER = { lat: 46.5, lon: 8.255 };
const FIJI_SPOTS = buildSpots([-16.8, 179.99], [-16.8, -179.97]);

describe('getMarkers', () => {
    test('returns nothing for an empty journal', () => {
        expect(
            getMarkers(createSpotIndex([]), { ...NEARBY_CENTER, zoom: 8 }, PHONE_MAP_SIZE, null),
        ).toEqual([]);
    });

    test('clusters nearby spots when zoomed out', () => {
        const markers = getMarkers(
            createSpotIndex(NEARBY_SPOTS),
            { ...NEARBY_CENTER, zoom: 8 },
            PHONE_MAP_SIZE,
            null,
        );
        expect(markers).toMatchObject([
            { kind: 'cluster', spotCount: 2, lon: expect.closeTo(8.255, 4) },
        ]);
    });

    test('omits spots far outside the view', () => {
        const index = createSpotIndex(buildSpots([46.5, 8.25], [47.5, 8.25]));
        expect(
            getMarkers(index, { ...NEARBY_CENTER, zoom: 14 }, PHONE_MAP_SIZE, null),
        ).toMatchObject([{ key: 'spot-0' }]);
    });

    test('shows spots on both sides of the antimeridian', () => {
        const markers = getMarkers(
            createSpotIndex(FIJI_SPOTS),
            { lat: -16.8, lon: -179.99, zoom: 13 },
            PHONE_MAP_SIZE,
            null,
        );
        expect(markers.map(({ lon }) => lon)).toEqual([179.99, -179.97]);
    });

    test('clusters spots across the antimeridian', () => {
        const markers = getMarkers(
            createSpotIndex(FIJI_SPOTS),
            { lat: -16.8, lon: 179, zoom: 6 },
            PHONE_MAP_SIZE,
            null,
        );
        expect(markers).toMatchObject([{ spotCount: 2, lon: expect.closeTo(-179.99, 4) }]);
    });

    test('gives the selected spot its own marker inside a cluster', () => {
        const markers = getMarkers(
            createSpotIndex(NEARBY_SPOTS),
            { ...NEARBY_CENTER, zoom: 8 },
            PHONE_MAP_SIZE,
            NEARBY_SPOTS[1],
        );
        expect(markers).toMatchObject([{ kind: 'cluster' }, { key: 'spot-1' }]);
    });

    test('omits a selected spot far outside the view', () => {
        const index = createSpotIndex(NEARBY_SPOTS);
        const viewport = { lat: 0, lon: 0, zoom: 8 };
        expect(getMarkers(index, viewport, PHONE_MAP_SIZE, NEARBY_SPOTS[1])).toEqual([]);
    });

    test('does not duplicate the marker of a visible selected spot', () => {
        const markers = getMarkers(
            createSpotIndex(NEARBY_SPOTS),
            { ...NEARBY_CENTER, zoom: 14 },
            PHONE_MAP_SIZE,
            NEARBY_SPOTS[1],
        );
        expect(markers.map(({ key }) => key)).toEqual(['spot-0', 'spot-1']);
    });

    describe('with 900 separate spots on a tablet', () => {
        const positions = Array.from({ length: 900 }, (_, index): [number, number] => [
            (index % 30) * 0.08,
            Math.floor(index / 30) * 0.08,
        ]);
        const markers = getMarkers(
            createSpotIndex(buildSpots(...positions)),
            { lat: 1.16, lon: 1.16, zoom: 10 },
            { width: 1700, height: 1700 },
            null,
        );

        test('returns at most 150 markers', () => {
            expect(markers.length).toBeLessThanOrEqual(150);
        });

        test('still represents every spot', () => {
            const spotCounts = markers.map((marker) =>
                marker.kind === 'cluster' ? marker.spotCount : 1,
            );
            expect(spotCounts.reduce((sum, count) => sum + count)).toBe(900);
        });
    });
});

describe('expandCluster', () => {
    test('zooms to the first level that separates the spots', () => {
        const index = createSpotIndex(NEARBY_SPOTS);
        const [cluster] = getMarkers(index, { ...NEARBY_CENTER, zoom: 8 }, PHONE_MAP_SIZE, null);
        expect(expandCluster(cluster as ClusterMarker, 8)).toMatchObject({
            kind: 'zoom',
            viewport: { zoom: 13 },
        });
    });

    test('lists every spot of one position', () => {
        const index = createSpotIndex(buildSpots(...Array(25).fill([46.5, 8.25])));
        const [cluster] = getMarkers(index, { ...NEARBY_CENTER, zoom: 8 }, PHONE_MAP_SIZE, null);
        expect(expandCluster(cluster as ClusterMarker, 8)).toHaveProperty('spotIds.length', 25);
    });

    test('keeps spots of one position clustered beyond the maximum zoom', () => {
        const index = createSpotIndex(buildSpots([46.5, 8.25], [46.5, 8.25]));
        const [cluster] = getMarkers(
            index,
            { lat: 46.5, lon: 8.25, zoom: 20 },
            PHONE_MAP_SIZE,
            null,
        );
        expect(expandCluster(cluster as ClusterMarker, 20).kind).toBe('list');
    });
});

describe('haveSameMarkers', () => {
    test.each([
        [{ visitCount: 3, favourite: true }, true],
        [{ lat: 47 }, false],
        [{ name: 'Renamed' }, false],
    ])('after the change %j is %s', (change, expected) => {
        expect(haveSameMarkers([buildSpotSummary()], [buildSpotSummary(change)])).toBe(expected);
    });

    test('is false after a spot is added', () => {
        expect(haveSameMarkers(NEARBY_SPOTS.slice(0, 1), NEARBY_SPOTS)).toBe(false);
    });
});
