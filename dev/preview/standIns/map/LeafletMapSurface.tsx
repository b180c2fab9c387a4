import 'leaflet/dist/leaflet.css';

import {
    circle as createCircle,
    type LatLng,
    map as createMap,
    type Map as LeafletMap,
} from 'leaflet';
import {
    type ReactElement,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';

import { unwrapDegrees, wrapDegrees } from '../../../../app/src/domain/angles';
import { MAX_ZOOM, MIN_ZOOM } from '../../../../app/src/domain/map/viewport';
import type { Coordinates } from '../../../../app/src/domain/types';
import type { MapSurfaceProps } from '../../../../app/src/ports/MapSurface';
import { CachedTileLayer } from './CachedTileLayer';
import { LeafletMarker } from './LeafletMarker';

/** Leaflet's style sheet raises every SVG, which would cover the icon of a pin. */
const MARKER_CSS = '.leaflet-pane .leaflet-marker-icon svg { z-index: auto; }';

function toCoordinates({ lat, lng }: LatLng): Coordinates {
    return { lat, lon: wrapDegrees(lng) };
}

/** A right click stands in for a long press. */
export function LeafletMapSurface({
    ref,
    size,
    initialViewport,
    layer,
    isOffline,
    markers,
    circle,
    onViewportChange,
    onPress,
    onLongPress,
}: MapSurfaceProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<LeafletMap | null>(null);
    const [map, setMap] = useState<LeafletMap | null>(null);
    const [centerLon, setCenterLon] = useState(initialViewport.lon);

    const handleClick = useEffectEvent((point: LatLng) => onPress?.(toCoordinates(point)));
    const handleContextMenu = useEffectEvent((point: LatLng) =>
        onLongPress?.(toCoordinates(point)),
    );
    const handleMoveEnd = useEffectEvent((center: LatLng, zoom: number) => {
        setCenterLon(center.lng);
        onViewportChange({ ...toCoordinates(center), zoom });
    });

    useLayoutEffect(() => {
        if (!containerRef.current) {
            return undefined;
        }
        const createdMap = createMap(containerRef.current, {
            center: [initialViewport.lat, initialViewport.lon],
            zoom: initialViewport.zoom,
            minZoom: MIN_ZOOM,
            maxZoom: MAX_ZOOM,
            attributionControl: false,
            zoomControl: false,
            fadeAnimation: false,
            trackResize: false,
            inertia: !matchMedia('(prefers-reduced-motion)').matches,
        });
        createdMap.on('click', (event) => handleClick(event.latlng));
        createdMap.on('contextmenu', (event) => handleContextMenu(event.latlng));
        createdMap.on('moveend', () => handleMoveEnd(createdMap.getCenter(), createdMap.getZoom()));
        mapRef.current = createdMap;
        setMap(createdMap);
        return () => void createdMap.remove();
    }, [initialViewport]);

    useEffect(() => {
        map?.invalidateSize();
    }, [map, size]);

    useEffect(() => {
        const tileLayer = map && new CachedTileLayer(layer, isOffline).addTo(map);
        return () => void tileLayer?.remove();
    }, [map, layer, isOffline]);

    useEffect(() => {
        if (!map || !circle) {
            return undefined;
        }
        const leafletCircle = createCircle(
            [circle.center.lat, unwrapDegrees(circle.center.lon, centerLon)],
            {
                radius: circle.radiusM,
                color: circle.strokeColor,
                fillColor: circle.fillColor,
                fillOpacity: 1,
                weight: 1,
                interactive: false,
            },
        ).addTo(map);
        return () => void leafletCircle.remove();
    }, [map, circle, centerLon]);

    useImperativeHandle(ref, () => ({
        moveTo: ({ lat, lon, zoom }, durationMs) =>
            mapRef.current?.setView(
                [lat, unwrapDegrees(lon, centerLon)],
                zoom,
                durationMs > 0 ? {} : { animate: false },
            ),
    }));

    return (
        // `zIndex` keeps Leaflet's panes below the app's overlay controls.
        <div ref={containerRef} style={{ position: 'absolute', zIndex: 0, ...size }}>
            <style>{MARKER_CSS}</style>
            {map &&
                markers.map((marker) => (
                    <LeafletMarker
                        key={marker.key}
                        map={map}
                        centerLon={centerLon}
                        marker={marker}
                    />
                ))}
        </div>
    );
}
