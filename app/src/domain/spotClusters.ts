import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import { wrapDegrees } from './angles';
import { TILE_SIZE } from './mercator';
import type { Coordinates, SpotSummary } from './types';
import {
    createViewport,
    getEnclosingBounds,
    getViewportBounds,
    getZoomLevel,
    type MapSize,
    MAX_ZOOM,
    type Viewport,
} from './viewport';

export const MAX_MARKER_COUNT = 150;

/** The selected spot and the user's position each take one more marker. */
const MAX_QUERY_RESULT_COUNT = MAX_MARKER_COUNT - 2;
const CLUSTER_RADIUS = 56;
/** Markers this far outside the view are mounted too, so that a short pan reveals them. */
const OVERSCAN = 64;

const MAP_SPOT_FIELDS = ['id', 'name', 'activityId', 'lat', 'lon'] as const;

type MapSpot = Pick<SpotSummary, (typeof MAP_SPOT_FIELDS)[number]>;

export interface SpotMarker extends Coordinates {
    kind: 'spot';
    key: string;
    spot: MapSpot;
}

export interface ClusterMarker extends Coordinates {
    kind: 'cluster';
    key: string;
    clusterId: number;
    spotCount: number;
}

type ClusterExpansion =
    | { kind: 'zoom'; viewport: Viewport }
    /** The spots overlap at every zoom. */
    | { kind: 'list'; spotIds: string[] };

type SpotProperties = { spot: MapSpot };
type SpotFeature = PointFeature<SpotProperties>;

export interface SpotIndex {
    clusters: Supercluster<SpotProperties>;
    /** Indexed longitudes are relative to this meridian. */
    centralMeridian: number;
}

/**
 * supercluster never merges points across ±180°, so the spots are indexed relative to their
 * central meridian, which puts that seam in the widest gap between them.
 */
export function createSpotIndex(spots: readonly MapSpot[]): SpotIndex {
    const centralMeridian = spots.length > 0 ? getCentralMeridian(spots) : 0;
    const features = spots.map((spot): SpotFeature => ({
        type: 'Feature',
        geometry: {
            type: 'Point',
            coordinates: [wrapDegrees(spot.lon - centralMeridian), spot.lat],
        },
        properties: { spot },
    }));
    const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM, nodeSize: 16 };
    return { clusters: new Supercluster<SpotProperties>(options).load(features), centralMeridian };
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

function getCentralMeridian(spots: readonly MapSpot[]): number {
    const [west, , east] = getEnclosingBounds(spots);
    return (west + east) / 2;
}

function createSpotMarker(spot: MapSpot): SpotMarker {
    return { kind: 'spot', key: spot.id, lat: spot.lat, lon: spot.lon, spot };
}

function createMarker(
    { geometry, properties }: SpotFeature | ClusterFeature<object>,
    centralMeridian: number,
): SpotMarker | ClusterMarker {
    if ('spot' in properties) {
        return createSpotMarker(properties.spot);
    }
    const [relativeLon, lat] = geometry.coordinates;
    return {
        kind: 'cluster',
        key: `cluster-${properties.cluster_id}`,
        lat,
        lon: wrapDegrees(relativeLon + centralMeridian),
        clusterId: properties.cluster_id,
        spotCount: properties.point_count,
    };
}

/**
 * Returns the markers of a view, sorted by key so that panning never reorders mounted markers.
 * A crowded view uses the clusters of a lower zoom, so no spot is left out. `selectedSpot` always
 * has its own marker.
 */
export function getMarkers(
    { clusters, centralMeridian }: SpotIndex,
    viewport: Viewport,
    size: MapSize,
    selectedSpot: MapSpot | null,
): (SpotMarker | ClusterMarker)[] {
    const bounds = getViewportBounds(
        { ...viewport, lon: viewport.lon - centralMeridian },
        { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN },
    );
    let zoomLevel = Math.min(getZoomLevel(viewport.zoom), MAX_ZOOM);
    let features = clusters.getClusters(bounds, zoomLevel);
    while (features.length > MAX_QUERY_RESULT_COUNT && zoomLevel > 0) {
        zoomLevel -= 1;
        features = clusters.getClusters(bounds, zoomLevel);
    }
    const markers = features.map((feature) => createMarker(feature, centralMeridian));
    if (selectedSpot && !markers.some(({ key }) => key === selectedSpot.id)) {
        markers.push(createSpotMarker(selectedSpot));
    }
    return markers.sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Returns what a press on `cluster` leads to while the map is at `currentZoom`. */
export function expandCluster(
    { clusters }: SpotIndex,
    cluster: ClusterMarker,
    currentZoom: number,
): ClusterExpansion {
    const zoom = Math.max(
        clusters.getClusterExpansionZoom(cluster.clusterId),
        getZoomLevel(currentZoom) + 1,
    );
    if (zoom <= MAX_ZOOM) {
        return { kind: 'zoom', viewport: createViewport(cluster, zoom) };
    }
    const leaves = clusters.getLeaves(cluster.clusterId, Infinity);
    return { kind: 'list', spotIds: leaves.map(({ properties }) => properties.spot.id) };
}
