import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivity } from '../../domain/catalog';
import {
    type ClusterMarker,
    createSpotIndex,
    expandCluster,
    getMarkers,
    haveSameMarkers,
    type SpotIndex,
    type SpotMarker,
} from '../../domain/map/spotClusters';
import type { SpotSummary } from '../../domain/types';
import type { SurfaceMarker } from '../../ports/MapSurface';
import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';
import { getPinSize, PIN_ANCHOR_Y, SELECTED_PIN_SCALE, SpotPin } from '../MapCanvas/SpotPin';
import type { MapController } from '../MapCanvas/useMapController';
import { useSelectionHandler } from '../ui';
import { ClusterBadge } from './ClusterBadge';
import { SelectedPin } from './SelectedPin';
import { CLUSTER_SIZE } from './styles';

interface SpotMarkerOptions {
    controller: MapController;
    selectedSpot: SpotSummary | null;
    onSelectSpot: (spotId: string) => void;
    /** Receives the spots of a cluster that no zoom separates. */
    onListSpots: (spotIds: string[]) => void;
}

/** The index is rebuilt when a marker has changed, and only once the map is on screen. */
function useSpotIndex(): SpotIndex {
    const spots = useAppSelector(selectSpots, haveSameMarkers);
    const isFocused = useIsFocused();
    const [indexedSpots, setIndexedSpots] = useState(spots);
    if (isFocused && indexedSpots !== spots) {
        setIndexedSpots(spots);
    }
    return useMemo(() => createSpotIndex(indexedSpots), [indexedSpots]);
}

export function useSpotMarkers({
    controller: { viewport, size, animateTo },
    selectedSpot,
    onSelectSpot,
    onListSpots,
}: SpotMarkerOptions): SurfaceMarker[] {
    const { t } = useTranslation();
    const index = useSpotIndex();
    const selectSpot = useSelectionHandler(onSelectSpot);
    const openCluster = useSelectionHandler((cluster: ClusterMarker) => {
        const expansion = expandCluster(cluster, viewport.zoom);
        if (expansion.kind === 'zoom') {
            animateTo(expansion.viewport);
        } else {
            onListSpots(expansion.spotIds);
        }
    });

    function createPin({ spot }: SpotMarker): SurfaceMarker {
        const { familyId } = getActivity(spot.activityId);
        const isSelected = spot.id === selectedSpot?.id;
        const scale = isSelected ? SELECTED_PIN_SCALE : 1;
        return {
            key: `${spot.id}-${familyId}-${scale}`,
            position: spot,
            label: spot.name,
            content: isSelected ? (
                <SelectedPin familyId={familyId} />
            ) : (
                <SpotPin familyId={familyId} scale={scale} />
            ),
            size: getPinSize(scale),
            anchorY: PIN_ANCHOR_Y,
            zIndex: isSelected ? 2 : 1,
            onPress: () => selectSpot(spot.id),
        };
    }

    function createBadge(cluster: ClusterMarker): SurfaceMarker {
        return {
            key: `${cluster.key}-${cluster.spotCount}`,
            position: cluster,
            label: t('common.spotCount', { count: cluster.spotCount }),
            content: <ClusterBadge spotCount={cluster.spotCount} />,
            size: { width: CLUSTER_SIZE, height: CLUSTER_SIZE },
            anchorY: 0.5,
            zIndex: 1,
            onPress: () => openCluster(cluster),
        };
    }

    return getMarkers(index, viewport, size, selectedSpot).map((marker) =>
        marker.kind === 'spot' ? createPin(marker) : createBadge(marker),
    );
}
