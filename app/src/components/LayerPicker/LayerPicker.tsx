import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapLayer } from '../../domain/map/mapLayers';
import { canUseLayer } from '../../domain/premium';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { getLayerTitle } from '../MapCanvas/layerTitle';
import { useMapLayers } from '../MapCanvas/useMapLayers';
import {
    BottomSheet,
    Button,
    Card,
    ListItem,
    SectionHeader,
    useSelectionHandler,
    waitForOverlayDismissal,
} from '../ui';
import { CountryList } from './CountryList';
import type { LayerOption } from './layerOption';
import { LayerTile } from './LayerTile';
import { useStyles } from './styles';

const TILES_PER_ROW = 3;

interface LayerPickerProps {
    visible: boolean;
    /** Never called with a locked layer, which opens the Premium screen. */
    onSelect: (layer: MapLayer) => void;
    onClose: () => void;
}

/** Shows the first options. A selected option further down replaces the last of them. */
function TileSection({ title, options }: { title: string; options: LayerOption[] }): ReactElement {
    const styles = useStyles();
    const firstOptions = options.slice(0, TILES_PER_ROW);
    const hiddenSelection = options.slice(TILES_PER_ROW).find((option) => option.isSelected);
    const visibleOptions = hiddenSelection ? firstOptions.with(-1, hiddenSelection) : firstOptions;
    return (
        <>
            <SectionHeader size="small" title={title} />
            <View role="radiogroup" aria-label={title} style={styles.tileRow}>
                {visibleOptions.map((option) => (
                    <LayerTile key={option.layer.id} {...option} />
                ))}
            </View>
        </>
    );
}

export function LayerPicker({ visible, onSelect, onClose }: LayerPickerProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { catalog, activeLayer } = useMapLayers();
    const isPremium = useAppSelector(selectIsPremium);
    const [isListingCountries, setIsListingCountries] = useState(false);

    function closePicker(): void {
        setIsListingCountries(false);
        onClose();
    }

    function openPremium(): void {
        closePicker();
        void waitForOverlayDismissal().then(() =>
            navigation.navigate('Premium', { reason: 'maps' }),
        );
    }

    const selectLayer = useSelectionHandler((layer: MapLayer) => {
        closePicker();
        onSelect(layer);
    });

    const options = catalog.layers.map((layer): LayerOption => {
        const isLocked = !canUseLayer(layer, isPremium);
        return {
            layer,
            title: getLayerTitle(layer, t),
            isSelected: layer === activeLayer,
            isLocked,
            onPress: isLocked ? openPremium : () => selectLayer(layer),
        };
    });
    const countryOptions = options.filter(({ layer }) => layer.kind === 'national');

    return (
        <BottomSheet
            visible={visible}
            title={t(isListingCountries ? 'map.picker.nationalMaps' : 'map.layers')}
            footer={
                !isPremium && (
                    <Button icon="crown" label={t('map.picker.unlock')} onPress={openPremium} />
                )
            }
            // The list has its own scroll view, which starts at the top.
            scrollable={!isListingCountries}
            onClose={closePicker}
        >
            {isListingCountries ? (
                <CountryList options={countryOptions} />
            ) : (
                <>
                    <TileSection
                        title={t('map.picker.included')}
                        options={options.filter(({ layer }) => !layer.premiumOnly)}
                    />
                    <TileSection
                        title={t('map.picker.moreCountries')}
                        options={options.filter(({ layer }) => layer.premiumOnly)}
                    />
                    <Card variant="muted" padded={false}>
                        <ListItem
                            icon="earth"
                            title={t('map.picker.allMaps', { mapCount: countryOptions.length })}
                            onPress={() => setIsListingCountries(true)}
                        />
                    </Card>
                </>
            )}
        </BottomSheet>
    );
}
