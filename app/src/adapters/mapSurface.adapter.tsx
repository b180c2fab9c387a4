import {
    type ComponentType,
    type ReactElement,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
    Circle,
    type LatLng,
    type MapPressEvent,
    Marker,
    type Region,
    UrlTile,
    WMSTile,
} from 'react-native-maps';

import { TILE_SIZE } from '../domain/mercator';
import { getLayerDirectoryName } from '../domain/tileCachePolicy';
import type { Coordinates } from '../domain/types';
import { MAX_ZOOM, type Viewport } from '../domain/viewport';
import type { MapSurfaceProps, SurfaceMarker } from '../ports/MapSurface';
import { toRegion, toViewport } from './mapRegion';
import type { NativeTileFiles } from './tileCache.adapter';

/** An older tile is still shown, and is refreshed in the background. */
const TILE_MAX_AGE_S = 30 * 24 * 60 * 60;
/** Higher than any map zoom, so that the grey tile is never enlarged. */
const GREY_TILE_NATIVE_ZOOM = 30;
/** Lifts the provider's logo above the credit. The equal top inset keeps the map centred. */
const MAP_PADDING = { top: 44, right: 0, bottom: 44, left: 0 };

function toLatLng({ lat, lon }: Coordinates): LatLng {
    return { latitude: lat, longitude: lon };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
    return { lat: latitude, lon: longitude };
}

function NativeMarker({ marker }: { marker: SurfaceMarker }): ReactElement {
    const { position, label, content, size, anchorY, zIndex, onPress } = marker;
    const [hasLayout, setHasLayout] = useState(false);
    return (
        <Marker
            coordinate={toLatLng(position)}
            // Google Maps reads only `anchor`, and Apple Maps only `centerOffset`.
            anchor={{ x: 0.5, y: anchorY }}
            centerOffset={{ x: 0, y: (0.5 - anchorY) * size.height }}
            zIndex={zIndex}
            tracksViewChanges={!hasLayout}
            accessibilityLabel={label}
            stopPropagation
            onPress={onPress}
        >
            <View collapsable={false} style={size} onLayout={() => setHasLayout(true)}>
                {content}
            </View>
        </Marker>
    );
}

export function createMapSurface(tileFiles: NativeTileFiles): ComponentType<MapSurfaceProps> {
    return function NativeMapSurface({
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
        const mapRef = useRef<MapView>(null);
        const isReadyRef = useRef(false);
        const pendingViewportRef = useRef<Viewport | null>(null);
        const [greyTileUri] = useState(() => tileFiles.ensureGreyTile());
        const LayerTile = layer.protocol === 'wms' ? WMSTile : UrlTile;

        function moveTo(viewport: Viewport, durationMs: number): void {
            if (isReadyRef.current) {
                mapRef.current?.animateToRegion(toRegion(viewport, size), durationMs);
            } else {
                // Android drops a camera command that arrives before the map is ready.
                pendingViewportRef.current = viewport;
            }
        }

        function handleMapReady(): void {
            isReadyRef.current = true;
            if (pendingViewportRef.current) {
                moveTo(pendingViewportRef.current, 0);
                pendingViewportRef.current = null;
            }
        }

        function handleRegionChange(region: Region): void {
            // A map without a layout has an empty region, from which no zoom follows.
            if (region.longitudeDelta !== 0) {
                onViewportChange(toViewport(region, size));
            }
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
                mapPadding={MAP_PADDING}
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
                {/* Native props update one at a time, so a change of layer needs a new overlay. */}
                <LayerTile
                    key={layer.id}
                    urlTemplate={layer.urlTemplate}
                    tileSize={TILE_SIZE}
                    maximumNativeZ={layer.maxNativeZoom}
                    tileCachePath={tileFiles.getLayerDirectoryPath(getLayerDirectoryName(layer))}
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
                {markers.map((marker) => (
                    <NativeMarker key={marker.key} marker={marker} />
                ))}
            </MapView>
        );
    };
}
