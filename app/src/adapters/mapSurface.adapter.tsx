import { secondsInDay } from 'date-fns/constants';
import {
    type ComponentType,
    Fragment,
    type ReactElement,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
    Circle,
    type EdgePadding,
    type MapPressEvent,
    type Region,
    UrlTile,
    WMSTile,
} from 'react-native-maps';

import { TILE_SIZE } from '../domain/map/mercator';
import { getLayerDirectoryName } from '../domain/map/tileCachePolicy';
import { isCenteredOn, type MapSize, MAX_ZOOM, type Viewport } from '../domain/map/viewport';
import type { MapSurfaceProps } from '../ports/MapSurface';
import { NativeMarker } from './mapMarker';
import { toCoordinates, toLatLng, toRegion, toViewport } from './mapRegion';
import type { NativeTileFiles } from './tileCache.adapter';

/** An older tile is still shown, and is refreshed in the background. */
const TILE_MAX_AGE_S = 30 * secondsInDay;
/** Higher than any map zoom, so that the grey tile is never enlarged. */
const GREY_TILE_NATIVE_ZOOM = 30;
/** Google Maps throws when the padding leaves no space to fit a region into. */
const MAX_PADDING_RATIO = 0.45;
const ZOOM_EPSILON = 0.01;

/** Keeps the provider's logo and legal link visible. The equal top padding preserves the centre. */
function getMapPadding(bottomInset: number, { height }: MapSize): EdgePadding {
    const padding = Math.round(Math.min(bottomInset, height * MAX_PADDING_RATIO));
    return { top: padding, right: 0, bottom: padding, left: 0 };
}

function isSameViewport(first: Viewport, second: Viewport): boolean {
    return isCenteredOn(first, second) && Math.abs(first.zoom - second.zoom) < ZOOM_EPSILON;
}

export function createMapSurface(tileFiles: NativeTileFiles): ComponentType<MapSurfaceProps> {
    return function NativeMapSurface({
        ref,
        size,
        bottomInset,
        initialViewport,
        layer,
        isOffline,
        markers,
        circle,
        onViewportChange,
        onPress,
        onLongPress,
    }: MapSurfaceProps): ReactElement {
        const mapRef = useRef<MapView>(null);
        const isReadyRef = useRef(false);
        const pendingViewportRef = useRef<Viewport | null>(null);
        const currentViewportRef = useRef(initialViewport);
        const [greyTileUri] = useState(() => tileFiles.ensureGreyTile());
        const LayerTile = layer.protocol === 'wms' ? WMSTile : UrlTile;

        function moveTo(viewport: Viewport, durationMs: number): void {
            pendingViewportRef.current = viewport;
            if (isReadyRef.current) {
                // iOS suppresses region events until an animation ends, and an empty one may not.
                const isEmptyMove = isSameViewport(currentViewportRef.current, viewport);
                mapRef.current?.animateToRegion(
                    toRegion(viewport, size),
                    isEmptyMove ? 0 : durationMs,
                );
            }
        }

        // Android drops a move before the map is ready. It also recreates the map with its
        // earlier camera when the screen is shown again, and then reports it ready once more.
        function handleMapReady(): void {
            isReadyRef.current = true;
            if (pendingViewportRef.current) {
                moveTo(pendingViewportRef.current, 0);
            }
        }

        function handleRegionChange(region: Region): void {
            // A map without a layout has an empty region, from which no zoom follows.
            if (region.longitudeDelta === 0) {
                return;
            }
            if (isReadyRef.current) {
                pendingViewportRef.current = null;
            }
            currentViewportRef.current = toViewport(region, size);
            onViewportChange(currentViewportRef.current);
        }

        function handlePress({ nativeEvent }: MapPressEvent): void {
            if (nativeEvent.action !== 'marker-press') {
                onPress?.(toCoordinates(nativeEvent.coordinate));
            }
        }

        useImperativeHandle(ref, () => ({ moveTo }));

        return (
            <MapView
                ref={mapRef}
                style={StyleSheet.absoluteFill}
                // Android hides its base map for `mapType`, and iOS for `shouldReplaceMapContent`.
                mapType="none"
                initialRegion={toRegion(initialViewport, size)}
                // The prop is deprecated on Apple Maps, which has its own limit.
                maxZoomLevel={Platform.select({ android: MAX_ZOOM })}
                mapPadding={getMapPadding(bottomInset, size)}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                onMapReady={handleMapReady}
                onRegionChangeComplete={handleRegionChange}
                onPress={handlePress}
                onLongPress={({ nativeEvent }) =>
                    onLongPress?.(toCoordinates(nativeEvent.coordinate))
                }
            >
                {/* iOS raises an overlay whenever one of its props changes, so these never do. */}
                <UrlTile
                    urlTemplate={greyTileUri}
                    maximumNativeZ={GREY_TILE_NATIVE_ZOOM}
                    shouldReplaceMapContent
                    zIndex={-2}
                />
                {/*
                 * Native props update one at a time, and Android's WMS overlay ignores updates, so
                 * each change needs a new overlay. iOS adds it on top, so the circle is added again.
                 */}
                <Fragment key={`${layer.id}-${isOffline}`}>
                    <LayerTile
                        urlTemplate={layer.urlTemplate}
                        tileSize={TILE_SIZE}
                        maximumNativeZ={layer.maxNativeZoom}
                        tileCachePath={tileFiles.getLayerDirectoryPath(
                            getLayerDirectoryName(layer),
                        )}
                        tileCacheMaxAge={TILE_MAX_AGE_S}
                        offlineMode={isOffline}
                        shouldReplaceMapContent
                        zIndex={-1}
                    />
                    {circle && (
                        <Circle
                            center={toLatLng(circle.center)}
                            radius={circle.radiusM}
                            fillColor={circle.fillColor}
                            strokeColor={circle.strokeColor}
                        />
                    )}
                </Fragment>
                {markers.map((marker) => (
                    <NativeMarker key={marker.key} marker={marker} />
                ))}
            </MapView>
        );
    };
}
