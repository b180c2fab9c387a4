import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Circle, Marker, UrlTile, WMSTile } from 'react-native-maps';

import { getLayer } from '../../../dev/testing/mapFixtures';
import type { MapSurfaceHandle, MapSurfaceProps } from '../ports/MapSurface';
import { createMapSurface } from './mapSurface.adapter';

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: 'MapView',
    Circle: 'Circle',
    Marker: 'Marker',
    UrlTile: 'UrlTile',
    WMSTile: 'WMSTile',
}));

const MapSurface = createMapSurface({
    getLayerDirectoryPath: (directoryName) => `/cache/tiles/${directoryName}`,
    ensureGreyTile: () => 'file:///cache/grey-tile.png',
});

const PROPS: MapSurfaceProps = {
    size: { width: 256, height: 512 },
    bottomInset: 0,
    initialViewport: { lat: 46, lon: 8, zoom: 3 },
    layer: getLayer('outdoor'),
    isOffline: false,
    markers: [],
    circle: null,
    onViewportChange: () => {},
};

const REGION = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta: 45 };

const PIN = {
    key: 'pin',
    position: { lat: 46, lon: 8 },
    label: 'Pin',
    content: <Text>Pin</Text>,
    size: { width: 40, height: 48 },
    anchorY: 1,
    zIndex: 1,
};

function renderSurface(props: Partial<MapSurfaceProps> = {}) {
    const ref = createRef<MapSurfaceHandle>();
    const animateToRegion = jest.fn();
    render(<MapSurface ref={ref} {...PROPS} {...props} />, {
        createNodeMock: () => ({ animateToRegion }),
    });
    return { ref, animateToRegion, map: screen.UNSAFE_getByType(MapView) };
}

function renderReadySurface() {
    const surface = renderSurface();
    fireEvent(surface.map, 'mapReady');
    return surface;
}

function reportRegion(region: object) {
    const onViewportChange = jest.fn();
    const { map } = renderSurface({ onViewportChange });
    fireEvent(map, 'regionChangeComplete', { ...REGION, ...region });
    return onViewportChange.mock.calls[0]?.[0];
}

describe('tiles', () => {
    test('the layer has exactly the props that both platforms handle safely', () => {
        renderSurface();
        expect(screen.UNSAFE_getAllByType(UrlTile)[1].props).toEqual({
            urlTemplate: 'https://tile.opentopomap.org/{z}/{x}/{y}.png',
            tileSize: 256,
            maximumNativeZ: 15,
            tileCachePath: expect.stringMatching(/^\/cache\/tiles\/outdoor-\w+$/),
            tileCacheMaxAge: 2_592_000,
            offlineMode: false,
            shouldReplaceMapContent: true,
            zIndex: -1,
        });
    });

    test('an uncached grey overlay is mounted first and lowest', () => {
        renderSurface();
        expect(screen.UNSAFE_getAllByType(UrlTile)[0].props).toEqual({
            urlTemplate: 'file:///cache/grey-tile.png',
            maximumNativeZ: 30,
            shouldReplaceMapContent: true,
            zIndex: -2,
        });
    });

    test('the default provider is used without its base map', () => {
        const { mapType, provider } = renderSurface().map.props;
        expect({ mapType, provider }).toEqual({ mapType: 'none', provider: undefined });
    });

    test('a WMS layer uses the WMS overlay', () => {
        renderSurface({ layer: getLayer('si-gurs') });
        expect(screen.UNSAFE_getByType(WMSTile).props.urlTemplate).toContain('BBOX={minX}');
    });

    test('only the cache is read offline', () => {
        renderSurface({ isOffline: true });
        expect(screen.UNSAFE_getAllByType(UrlTile)[1].props.offlineMode).toBe(true);
    });

    test('a change of layer replaces only the layer overlay', () => {
        renderSurface();
        const overlays = screen.UNSAFE_getAllByType(UrlTile);
        screen.rerender(<MapSurface {...PROPS} layer={getLayer('aerial')} />);
        expect(
            screen.UNSAFE_getAllByType(UrlTile).map((overlay) => overlays.includes(overlay)),
        ).toEqual([true, false]);
    });

    test('a WMS overlay is replaced when the connection returns', () => {
        const layer = getLayer('si-gurs');
        renderSurface({ layer, isOffline: true });
        const overlay = screen.UNSAFE_getByType(WMSTile);
        screen.rerender(<MapSurface {...PROPS} layer={layer} />);
        expect(screen.UNSAFE_getByType(WMSTile) === overlay).toBe(false);
    });

    test('the accuracy circle is mounted again above a new layer', () => {
        const circle = { center: PIN.position, radiusM: 9, fillColor: 'red', strokeColor: 'red' };
        renderSurface({ circle });
        const overlay = screen.UNSAFE_getByType(Circle);
        screen.rerender(<MapSurface {...PROPS} circle={circle} layer={getLayer('aerial')} />);
        expect(screen.UNSAFE_getByType(Circle) === overlay).toBe(false);
    });
});

describe('padding', () => {
    test('the bottom inset is applied at both ends, which preserves the centre', () => {
        expect(renderSurface({ bottomInset: 180 }).map.props.mapPadding).toEqual({
            top: 180,
            right: 0,
            bottom: 180,
            left: 0,
        });
    });

    test('the padding never fills the map', () => {
        expect(renderSurface({ bottomInset: 300 }).map.props.mapPadding.bottom).toBe(230);
    });
});

describe('viewport', () => {
    test('the zoom limit is set on Android only', () => {
        expect(renderSurface().map.props.maxZoomLevel).toBe(
            Platform.OS === 'android' ? 18 : undefined,
        );
    });

    test('the initial zoom becomes a longitude span', () => {
        expect(renderSurface().map.props.initialRegion).toMatchObject({
            latitude: 46,
            longitude: 8,
            longitudeDelta: 45,
        });
    });

    test('a negative span across the antimeridian gives the true zoom', () => {
        expect(reportRegion({ longitude: 179, longitudeDelta: -315 })).toMatchObject({
            lon: 179,
            zoom: 3,
        });
    });

    test('the centre latitude is corrected on Android only', () => {
        const { lat } = reportRegion({ latitude: 50, latitudeDelta: 20 });
        expect(lat).toBeCloseTo(Platform.OS === 'android' ? 51.07 : 50, 1);
    });

    test('an empty region is ignored', () => {
        expect(reportRegion({ longitudeDelta: 0 })).toBeUndefined();
    });

    test('a move is postponed until the map is ready', () => {
        const { ref, map, animateToRegion } = renderSurface();
        ref.current?.moveTo({ lat: 10, lon: 20, zoom: 3 }, 400);
        fireEvent(map, 'mapReady');
        expect(animateToRegion.mock.calls).toMatchObject([[{ latitude: 10, longitude: 20 }, 0]]);
    });

    test('a move without effect is repeated on a recreated map', () => {
        const { ref, map, animateToRegion } = renderReadySurface();
        ref.current?.moveTo({ lat: 10, lon: 20, zoom: 3 }, 0);
        fireEvent(map, 'mapReady');
        expect(animateToRegion).toHaveBeenCalledTimes(2);
    });

    test('a completed move is not repeated on a recreated map', () => {
        const { ref, map, animateToRegion } = renderReadySurface();
        ref.current?.moveTo({ lat: 0, lon: 0, zoom: 3 }, 0);
        fireEvent(map, 'regionChangeComplete', REGION);
        fireEvent(map, 'mapReady');
        expect(animateToRegion).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['the current viewport', 3, 0],
        ['another zoom', 4, 400],
    ])('a move to %s (zoom %i) lasts %i ms', (_description, zoom, expectedDurationMs) => {
        const { ref, animateToRegion } = renderReadySurface();
        ref.current?.moveTo({ lat: 46, lon: 8, zoom }, 400);
        expect(animateToRegion).toHaveBeenCalledWith(expect.anything(), expectedDurationMs);
    });
});

describe('markers and gestures', () => {
    const coordinate = { latitude: 46.5, longitude: 8.25 };

    test('a pin is anchored at its tip for both map providers', () => {
        renderSurface({ markers: [PIN] });
        expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
            anchor: { x: 0.5, y: 1 },
            centerOffset: { x: 0, y: -24 },
        });
    });

    test('a screen reader can activate a marker by its label', () => {
        const onPress = jest.fn();
        renderSurface({ markers: [{ ...PIN, onPress }] });
        fireEvent(screen.getByRole('button', { name: 'Pin' }), 'accessibilityTap');
        expect(onPress).toHaveBeenCalledTimes(1);
    });

    test('a marker stops redrawing after its layout', () => {
        renderSurface({ markers: [PIN] });
        fireEvent(screen.getByText('Pin'), 'layout');
        expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
    });

    test('a press on a marker is not reported as a press on the map', () => {
        const onPress = jest.fn();
        fireEvent.press(renderSurface({ onPress }).map, {
            nativeEvent: { action: 'marker-press', coordinate },
        });
        expect(onPress).not.toHaveBeenCalled();
    });

    test('a long press reports its position', () => {
        const onLongPress = jest.fn();
        fireEvent(renderSurface({ onLongPress }).map, 'longPress', { nativeEvent: { coordinate } });
        expect(onLongPress).toHaveBeenCalledWith({ lat: 46.5, lon: 8.25 });
    });
});
