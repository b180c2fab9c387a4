import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateDistanceM } from '../../domain/geo';
import { fitPositions } from '../../domain/map/viewport';
import type { SpotSummary } from '../../domain/types';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';
import { MapAttribution } from '../MapCanvas/MapAttribution';
import type { MapController } from '../MapCanvas/useMapController';
import { SpotHereButton } from '../SpotHere/SpotHereButton';
import { Banner, Chip, SpotCard } from '../ui';
import { useStyles } from './styles';

interface MapFooterProps {
    controller: MapController;
    hasMarkers: boolean;
    selectedSpot: SpotSummary | null;
    onOpenSpot: (spotId: string) => void;
    /** Receives the height of the controls that span the map's width. */
    onHeightChange: (height: number) => void;
}

export function MapFooter({
    controller: { displayedLayer, size, jumpTo },
    hasMarkers,
    selectedSpot,
    onOpenSpot,
    onHeightChange,
}: MapFooterProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const spots = useAppSelector(selectSpots);
    const position = useAppSelector(selectPosition);

    return (
        <View style={styles.footer}>
            {spots.length > 0 && !hasMarkers && (
                <Chip
                    variant="floating"
                    icon="map-marker-multiple"
                    label={t('map.showSpots')}
                    onPress={() => jumpTo(fitPositions(spots, size))}
                    style={styles.showSpotsChip}
                />
            )}
            <View
                style={styles.footerControls}
                onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
            >
                <View style={styles.footerRow}>
                    <MapAttribution layer={displayedLayer} />
                    <SpotHereButton variant="accent" />
                </View>
                {spots.length === 0 && (
                    <Banner
                        variant="info"
                        icon="gesture-tap-hold"
                        message={t('map.emptyHint')}
                        style={styles.floating}
                    />
                )}
                {selectedSpot && (
                    <SpotCard
                        variant="compact"
                        spot={selectedSpot}
                        distanceM={position && calculateDistanceM(position, selectedSpot)}
                        onPress={() => onOpenSpot(selectedSpot.id)}
                        style={styles.floating}
                    />
                )}
            </View>
        </View>
    );
}
