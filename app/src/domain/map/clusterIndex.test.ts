import { createRandomGenerator } from '../random';
import { clusterPoints, createClusterIndex, queryClusters } from './clusterIndex';

const ZOOM_LEVEL = 10;
/** One dp at `ZOOM_LEVEL`, in world units. */
const DP = 1 / 262_144;
const WORLD = { x: 0.5, y: 0.5, halfWidth: 0.5, halfHeight: 0.5 };

function buildPoint(xDp: number, yDp = 0) {
    return { x: 0.5 + xDp * DP, y: 0.3 + yDp * DP };
}

function buildArea(xDp: number) {
    return { ...buildPoint(xDp), halfWidth: 200 * DP, halfHeight: 400 * DP };
}

function buildRandomIndex() {
    const getRandom = createRandomGenerator(1);
    return createClusterIndex(
        Array.from({ length: 1000 }, () =>
            buildPoint(getRandom() * 1500 - 750, getRandom() * 1500 - 750),
        ),
    );
}

test.each([
    [55, 1],
    [57, 2],
])('two points %i dp apart have the cluster count %i', (distanceDp, expectedCount) => {
    const points = [buildPoint(0), buildPoint(distanceDp)];
    expect(clusterPoints(points, ZOOM_LEVEL, 0.5)).toHaveLength(expectedCount);
});

test('a cluster lies at the centroid of its points', () => {
    const points = [buildPoint(0), buildPoint(0), buildPoint(0), buildPoint(40)];
    const [{ x }] = clusterPoints(points, ZOOM_LEVEL, 0.5);
    expect((x - 0.5) / DP).toBeCloseTo(10);
});

test('points on both sides of the edge of an area form one cluster', () => {
    const index = createClusterIndex([buildPoint(195), buildPoint(215)]);
    queryClusters(index, ZOOM_LEVEL, buildArea(0));
    expect(queryClusters(index, ZOOM_LEVEL, buildArea(200))).toHaveLength(1);
});

test('a later query keeps the clusters of an earlier one', () => {
    const index = buildRandomIndex();
    const earlierClusters = queryClusters(index, ZOOM_LEVEL, buildArea(0));
    const laterClusters = queryClusters(index, ZOOM_LEVEL, WORLD);
    expect(earlierClusters.filter((cluster) => !laterClusters.includes(cluster))).toEqual([]);
});

test('each point is in exactly one cluster after overlapping queries', () => {
    const index = buildRandomIndex();
    [0, 130, -310, 555].forEach((xDp) => queryClusters(index, ZOOM_LEVEL, buildArea(xDp)));
    const points = queryClusters(index, ZOOM_LEVEL, WORLD).flatMap((cluster) => cluster.points);
    expect([points.length, new Set(points).size]).toEqual([1000, 1000]);
});

test('points at the corners of the world are returned', () => {
    const index = createClusterIndex([
        { x: 0, y: 0 },
        { x: 1, y: 1 },
    ]);
    expect(queryClusters(index, 2, WORLD)).toHaveLength(2);
});
