import { clamp } from '../numbers';
import type { Coordinates, SpotSummary } from '../types';
import {
    type Cluster,
    type ClusterIndex,
    clusterPoints,
    createClusterIndex,
    queryClusters,
} from './clusterIndex';
import { getWorldSize, projectPosition, unprojectPoint, type WorldPoint } from './mercator';
import { createViewport, getZoomLevel, type MapSize, MAX_ZOOM, type Viewport } from './viewport';

export const MAX_MARKER_COUNT = 150;

/** The selected spot and the user's position each take one more marker. */
const MAX_QUERY_RESULT_COUNT = MAX_MARKER_COUNT - 2;
/** Markers this far outside the view are mounted too, so that a short pan reveals them. */
const OVERSCAN = 64;

const MAP_SPOT_FIELDS = ['id', 'name', 'activityId', 'lat', 'lon'] as const;

type MapSpot = Pick<SpotSummary, (typeof MAP_SPOT_FIELDS)[number]>;

interface SpotPoint extends WorldPoint {
    spot: MapSpot;
}

export interface SpotMarker extends Coordinates {
    kind: 'spot';
    key: string;
    spot: MapSpot;
}

export interface ClusterMarker extends Coordinates {
    kind: 'cluster';
    key: string;
    spotCount: number;
    points: readonly SpotPoint[];
}

type ClusterExpansion =
    | { kind: 'zoom'; viewport: Viewport }
    /** The spots overlap at every zoom. */
    | { kind: 'list'; spotIds: string[] };

export type SpotIndex = ClusterIndex<SpotPoint>;

export function createSpotIndex(spots: readonly MapSpot[]): SpotIndex {
    return createClusterIndex(
        spots.map((spot) => {
            const { x, y } = projectPosition(spot);
            return { x, y, spot };
        }),
    );
}

/** Returns whether an index of `first` is valid for `second`, as it is after a new visit. */
export function haveSameMarkers(first: readonly MapSpot[], second: readonly MapSpot[]): boolean {
    if (first === second || first.length !== second.length) {
        return first === second;
    }
    return first.every(
        (spot, index) =>
            spot === second[index] ||
            MAP_SPOT_FIELDS.every((field) => spot[field] === second[index][field]),
    );
}

function createSpotMarker(spot: MapSpot): SpotMarker {
    return { kind: 'spot', key: spot.id, lat: spot.lat, lon: spot.lon, spot };
}

function createMarker(cluster: Cluster<SpotPoint>): SpotMarker | ClusterMarker {
    const { points } = cluster;
    if (points.length === 1) {
        return createSpotMarker(points[0].spot);
    }
    return {
        kind: 'cluster',
        key: `cluster-${points[0].spot.id}`,
        ...unprojectPoint(cluster),
        spotCount: points.length,
        points,
    };
}

function isClustered({ id }: MapSpot, clusters: readonly Cluster<SpotPoint>[]): boolean {
    return clusters.some(
        ({ points }) => points.length > 1 && points.some(({ spot }) => spot.id === id),
    );
}

/**
 * Returns the markers of a view, sorted by key so that panning never reorders mounted markers.
 * A crowded view uses the clusters of a lower zoom, so no spot is left out. `selectedSpot` has its
 * own marker even inside a cluster.
 */
export function getMarkers(
    index: SpotIndex,
    viewport: Viewport,
    size: MapSize,
    selectedSpot: MapSpot | null,
): (SpotMarker | ClusterMarker)[] {
    const worldSize = getWorldSize(viewport.zoom);
    const area = {
        ...projectPosition(viewport),
        halfWidth: (size.width / 2 + OVERSCAN) / worldSize,
        halfHeight: (size.height / 2 + OVERSCAN) / worldSize,
    };
    let zoomLevel = clamp(getZoomLevel(viewport.zoom), 0, MAX_ZOOM);
    let clusters = queryClusters(index, zoomLevel, area);
    while (clusters.length > MAX_QUERY_RESULT_COUNT && zoomLevel > 0) {
        zoomLevel -= 1;
        clusters = queryClusters(index, zoomLevel, area);
    }
    const markers = clusters.map(createMarker);
    if (selectedSpot && isClustered(selectedSpot, clusters)) {
        markers.push(createSpotMarker(selectedSpot));
    }
    return markers.sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Returns what a press on `cluster` leads to while the map is at `currentZoom`. */
export function expandCluster(cluster: ClusterMarker, currentZoom: number): ClusterExpansion {
    const { x } = projectPosition(cluster);
    for (let zoom = getZoomLevel(currentZoom) + 1; zoom <= MAX_ZOOM; zoom += 1) {
        if (clusterPoints(cluster.points, zoom, x).length > 1) {
            return { kind: 'zoom', viewport: createViewport(cluster, zoom) };
        }
    }
    return { kind: 'list', spotIds: cluster.points.map(({ spot }) => spot.id) };
}
