import Supercluster, { type PointFeature } from 'supercluster';

import { getWorldSize, TILE_SIZE, unprojectPoint, type WorldPoint } from './mercator';

/** In dp. */
export const CLUSTER_RADIUS = 56;

/** One or more points. `x` and `y` are their centroid. */
export interface Cluster<Point> extends WorldPoint {
    points: Point[];
}

/** A rectangle in world units, centred on `x` and `y`, that can cross the antimeridian. */
interface Area extends WorldPoint {
    halfWidth: number;
    halfHeight: number;
}

interface IndexLevel<Point> {
    clusters: Cluster<Point>[];
    unclusteredPoints: readonly Point[];
}

/**
 * Clusters a point when it is first queried at a zoom level, and never again at that level.
 * Clustering all points for all levels at once would block the JavaScript thread.
 */
export interface ClusterIndex<Point> {
    points: readonly Point[];
    levels: IndexLevel<Point>[];
}

/** `sumX` adds up the offsets from the reference meridian. */
type Cell<Point> = { points: Point[]; sumX: number; sumY: number };

export function createClusterIndex<Point>(points: readonly Point[]): ClusterIndex<Point> {
    return { points, levels: [] };
}

function createAreaPredicate(area: Area, margin: number): (point: WorldPoint) => boolean {
    const top = area.y - area.halfHeight - margin;
    const bottom = area.y + area.halfHeight + margin;
    const left = area.x - area.halfWidth - margin;
    const right = area.x + area.halfWidth + margin;
    return ({ x, y }) =>
        y >= top && y <= bottom && ((x >= left && x <= right) || x - 1 >= left || x + 1 <= right);
}

/** Limits supercluster's input to the number of cells in the area, whatever the point count. */
function groupIntoCells<Point extends WorldPoint>(
    points: readonly Point[],
    zoomLevel: number,
    referenceX: number,
): Cell<Point>[] {
    const columnCount = Math.ceil(getWorldSize(zoomLevel) / CLUSTER_RADIUS);
    const cells = new Map<number, Cell<Point>>();
    points.forEach((point) => {
        const offset = point.x - referenceX;
        const x = offset > -0.5 && offset < 0.5 ? offset : offset - Math.round(offset);
        // `| 0` truncates without a function call, which is slow in an interpreter.
        const key = ((point.y * columnCount) | 0) * columnCount + (((x + 0.5) * columnCount) | 0);
        const cell = cells.get(key);
        if (cell) {
            cell.points.push(point);
            cell.sumX += x;
            cell.sumY += point.y;
        } else {
            cells.set(key, { points: [point], sumX: x, sumY: point.y });
        }
    });
    return [...cells.values()];
}

function mergeCells<Point>(cells: readonly Cell<Point>[], referenceX: number): Cluster<Point> {
    const { points, sumX, sumY } = cells.reduce((merged, cell) => ({
        points: merged.points.concat(cell.points),
        sumX: merged.sumX + cell.sumX,
        sumY: merged.sumY + cell.sumY,
    }));
    const x = referenceX + sumX / points.length;
    return { points, x: x - Math.floor(x), y: sumY / points.length };
}

/**
 * supercluster never merges points across ±180°, so it receives longitudes relative to
 * `referenceX`, which must lie near `points`.
 */
export function clusterPoints<Point extends WorldPoint>(
    points: readonly Point[],
    zoomLevel: number,
    referenceX: number,
): Cluster<Point>[] {
    const features = groupIntoCells(points, zoomLevel, referenceX).map(
        (cell): PointFeature<Cell<Point>> => {
            const { lat, lon } = unprojectPoint({
                x: 0.5 + cell.sumX / cell.points.length,
                y: cell.sumY / cell.points.length,
            });
            return {
                type: 'Feature',
                geometry: { type: 'Point', coordinates: [lon, lat] },
                properties: cell,
            };
        },
    );
    const supercluster = new Supercluster<Cell<Point>, object>({
        radius: CLUSTER_RADIUS,
        extent: TILE_SIZE,
        minZoom: zoomLevel,
        maxZoom: zoomLevel,
        nodeSize: 16,
    }).load(features);
    return supercluster.getClusters([-180, -90, 180, 90], zoomLevel).map(({ properties }) => {
        const cells =
            'points' in properties
                ? [properties]
                : supercluster
                      .getChildren(properties.cluster_id)
                      .map((child) => child.properties as Cell<Point>);
        return mergeCells(cells, referenceX);
    });
}

function extendLevel<Point extends WorldPoint>(
    level: IndexLevel<Point>,
    zoomLevel: number,
    area: Area,
): void {
    const isInArea = createAreaPredicate(area, 0);
    // A point just outside `area` must be able to join a cluster inside it.
    const isNearArea = createAreaPredicate(area, CLUSTER_RADIUS / getWorldSize(zoomLevel));
    const candidates: Point[] = [];
    const unclusteredPoints: Point[] = [];
    level.unclusteredPoints.forEach((point) => {
        (isNearArea(point) ? candidates : unclusteredPoints).push(point);
    });
    if (!candidates.some(isInArea)) {
        return;
    }
    for (const cluster of clusterPoints(candidates, zoomLevel, area.x)) {
        if (cluster.points.some(isInArea)) {
            level.clusters.push(cluster);
        } else {
            cluster.points.forEach((point) => unclusteredPoints.push(point));
        }
    }
    level.unclusteredPoints = unclusteredPoints;
}

/** Returns the clusters of `zoomLevel` whose centroid lies in `area`. */
export function queryClusters<Point extends WorldPoint>(
    { points, levels }: ClusterIndex<Point>,
    zoomLevel: number,
    area: Area,
): Cluster<Point>[] {
    levels[zoomLevel] ??= { clusters: [], unclusteredPoints: points };
    extendLevel(levels[zoomLevel], zoomLevel, area);
    return levels[zoomLevel].clusters.filter(createAreaPredicate(area, 0));
}
