import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createViewport, DETAIL_ZOOM } from '../../domain/map/viewport';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settings.thunks';
import { selectSpotById } from '../../store/spots.slice';
import { useAppTheme } from '../../theme';
import { LayerPicker } from '../LayerPicker/LayerPicker';
import { MapCanvas } from '../MapCanvas/MapCanvas';
import { MapControls } from '../MapCanvas/MapControls';
import { useMapController } from '../MapCanvas/useMapController';
import { useSpotCreation } from '../SpotHere/useSpotCreation';
import { IconButton, useBottomInset } from '../ui';
import { ClusterSheet } from './ClusterSheet';
import { MapFooter } from './MapFooter';
import { useStyles } from './styles';
import { useSpotMarkers } from './useSpotMarkers';

interface SpotMapProps {
    /** A spot to select and to centre the map on, after which `onRequestHandled` is called. */
    requestedSpotId: string | undefined;
    onRequestHandled: () => void;
}

export function SpotMap({ requestedSpotId, onRequestHandled }: SpotMapProps): ReactElement {
    const styles = useStyles();
    const { colors, spacing } = useAppTheme();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const footerOffset = useBottomInset() + spacing.md;
    const dispatch = useAppDispatch();
    const { createSpotAt } = useSpotCreation();
    const [footerHeight, setFooterHeight] = useState(0);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [listedSpotIds, setListedSpotIds] = useState<string[]>([]);
    const [selectedSpotId, setSelectedSpotId] = useState(requestedSpotId);
    if (requestedSpotId && requestedSpotId !== selectedSpotId) {
        setSelectedSpotId(requestedSpotId);
    }

    const selectedSpot = useAppSelector((state) =>
        selectedSpotId ? (selectSpotById(state, selectedSpotId) ?? null) : null,
    );
    const spotViewport = selectedSpot && createViewport(selectedSpot, DETAIL_ZOOM);
    const controller = useMapController(spotViewport);
    const { viewport, jumpTo, selectLayer } = controller;
    const markers = useSpotMarkers({
        controller,
        selectedSpot,
        onSelectSpot: setSelectedSpotId,
        onListSpots: setListedSpotIds,
    });
    const centerRequestedSpot = useEffectEvent(() => {
        jumpTo(spotViewport ?? viewport);
        onRequestHandled();
    });

    useEffect(() => {
        if (requestedSpotId) {
            centerRequestedSpot();
        }
    }, [requestedSpotId]);

    useEffect(() => {
        // The viewport applies even when the write fails, and the next one is written again.
        dispatch(updateSettings({ mapViewport: viewport })).catch(() => undefined);
    }, [dispatch, viewport]);

    function openSpot(spotId: string): void {
        setListedSpotIds([]);
        navigation.navigate('SpotDetail', { spotId });
    }

    return (
        <MapCanvas
            controller={controller}
            markers={markers}
            bottomInset={footerOffset + footerHeight}
            onPress={() => setSelectedSpotId(undefined)}
            onLongPress={createSpotAt}
        >
            <LinearGradient
                colors={[`${colors.surface}E6`, `${colors.surface}B3`, `${colors.surface}00`]}
                style={[styles.statusBarScrim, { height: insets.top + spacing.xl }]}
            />
            <View
                style={[
                    styles.overlay,
                    {
                        paddingTop: insets.top + spacing.sm,
                        paddingBottom: footerOffset,
                    },
                ]}
            >
                <MapControls controller={controller}>
                    <IconButton
                        icon="layers"
                        label={t('map.layers')}
                        variant="inverse"
                        floating
                        onPress={() => setIsPickerOpen(true)}
                    />
                </MapControls>
                <MapFooter
                    controller={controller}
                    hasMarkers={markers.length > 0}
                    selectedSpot={selectedSpot}
                    onOpenSpot={openSpot}
                    onHeightChange={setFooterHeight}
                />
            </View>
            <LayerPicker
                visible={isPickerOpen}
                onSelect={selectLayer}
                onClose={() => setIsPickerOpen(false)}
            />
            <ClusterSheet
                spotIds={listedSpotIds}
                onOpenSpot={openSpot}
                onClose={() => setListedSpotIds([])}
            />
        </MapCanvas>
    );
}
