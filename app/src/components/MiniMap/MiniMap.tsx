import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import { getDisplayedLayer } from '../../domain/map/layerSelection';
import { formatAttribution, type MapLayer } from '../../domain/map/mapLayers';
import {
    createViewport,
    DETAIL_ZOOM,
    type MapSize,
    type Viewport,
} from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/types';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { SourceLogo } from '../MapCanvas/SourceLogo';
import { CenteredPin } from '../MapCanvas/SpotPin';
import { useMapLayers } from '../MapCanvas/useMapLayers';
import { Text } from '../ui';
import { styles } from './styles';
import { useTileImages } from './useTileImages';

/** A narrower map is a thumbnail, with a smaller pin and the short credit. Do not export one. */
const MIN_LARGE_WIDTH = 150;

interface MiniMapProps extends MapSize {
    position: Coordinates;
    familyId: FamilyId | null;
    zoom?: number;
    /** Called when every tile has been drawn or has failed. */
    onLoad?: () => void;
}

interface StaticMapProps extends Omit<MiniMapProps, 'position' | 'zoom'> {
    layer: MapLayer;
    viewport: Viewport;
}

function StaticMap({
    layer,
    viewport,
    familyId,
    width,
    height,
    onLoad,
}: StaticMapProps): ReactElement {
    const { t } = useTranslation();
    const now = useAppSelector(selectNow);
    const images = useTileImages(layer, viewport, { width, height });
    const [settledUris, setSettledUris] = useState<string[]>([]);
    const { logoUrl } = layer;
    const isLoaded =
        images !== null &&
        images.every(({ uri }) => settledUris.includes(uri)) &&
        (logoUrl === undefined || settledUris.includes(logoUrl));
    const isLarge = width >= MIN_LARGE_WIDTH;
    const notifyLoad = useEffectEvent(() => onLoad?.());

    useEffect(() => {
        if (isLoaded) {
            notifyLoad();
        }
    }, [isLoaded]);

    function markSettled(uri: string): void {
        setSettledUris((uris) => [...uris, uri]);
    }

    return (
        <View
            accessible
            role="img"
            aria-label={t('map.miniMap')}
            aria-busy={!isLoaded}
            style={[styles.map, { width, height }]}
        >
            {images?.map(({ uri, left, top, size }) => (
                // React Native's own Image appends ".png" to a file name without an extension on iOS.
                <Image
                    key={uri}
                    source={{ uri }}
                    accessibilityLabel=""
                    cachePolicy="memory"
                    onDisplay={() => markSettled(uri)}
                    onError={() => markSettled(uri)}
                    style={[styles.tile, { left, top, width: size, height: size }]}
                />
            ))}
            <CenteredPin familyId={familyId} scale={isLarge ? 1 : 0.75} />
            <View style={styles.credit}>
                {logoUrl !== undefined && (
                    <SourceLogo url={logoUrl} onSettle={() => markSettled(logoUrl)} />
                )}
                <Text
                    variant="caption"
                    align="right"
                    allowFontScaling={false}
                    style={styles.creditText}
                >
                    {formatAttribution(isLarge ? layer.attribution : layer.credit, now)}
                </Text>
            </View>
        </View>
    );
}

/** A static map made of tile images, which a view capture includes and a native map would not. */
export function MiniMap({ position, zoom = DETAIL_ZOOM, ...mapProps }: MiniMapProps): ReactElement {
    const { catalog, activeLayer } = useMapLayers();
    const viewport = createViewport(position, zoom);
    const layer = getDisplayedLayer(catalog, activeLayer, viewport);
    // The key discards the previous tiles, which would show the pin at a wrong position.
    const key = [
        layer.id,
        position.lat,
        position.lon,
        zoom,
        mapProps.width,
        mapProps.height,
    ].join();
    return <StaticMap key={key} layer={layer} viewport={viewport} {...mapProps} />;
}
