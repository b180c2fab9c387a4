import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { getChipLayers } from '../../domain/map/layerSelection';
import type { MapLayer } from '../../domain/map/mapLayers';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { Chip, type IconName } from '../ui';
import { getLayerTitle } from './layerTitle';
import { useStyles } from './styles';
import { useMapLayers } from './useMapLayers';

const LAYER_ICONS: Record<MapLayer['kind'], IconName> = {
    outdoor: 'image-filter-hdr',
    aerial: 'satellite-variant',
    national: 'map',
};

/** How much of the preceding chips stays visible when the row scrolls to the active chip. */
const LEADING_SPACE = 112;

export function LayerChips({ onSelect }: { onSelect: (layer: MapLayer) => void }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { catalog, activeLayer } = useMapLayers();
    const recentLayerIds = useAppSelector((state) => state.settings.recentLayerIds);
    const isPremium = useAppSelector(selectIsPremium);
    const scrollRef = useRef<ScrollView>(null);

    // The active chip gains an icon, so each activation changes its layout.
    function handleChipLayout(layer: MapLayer, { nativeEvent }: LayoutChangeEvent): void {
        if (layer === activeLayer) {
            scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEADING_SPACE) });
        }
    }

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroll}
        >
            <View role="radiogroup" aria-label={t('map.recentLayers')} style={styles.chips}>
                {getChipLayers(catalog, recentLayerIds, isPremium).map((layer) => (
                    <View key={layer.id} onLayout={(event) => handleChipLayout(layer, event)}>
                        <Chip
                            variant="floating"
                            label={getLayerTitle(layer, t)}
                            icon={layer === activeLayer ? LAYER_ICONS[layer.kind] : undefined}
                            selected={layer === activeLayer}
                            onPress={() => onSelect(layer)}
                        />
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}
