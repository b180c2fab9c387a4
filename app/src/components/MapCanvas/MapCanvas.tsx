import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PositionFix } from '../../ports/LocationService';
import type { MapSurfaceProps, SurfaceCircle, SurfaceMarker } from '../../ports/MapSurface';
import { useDependencies } from '../../providers/DependenciesProvider';
import { selectIsOnline } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { lightTheme } from '../../theme';
import { markerStyles, USER_DOT_SIZE, useStyles } from './styles';
import type { MapController } from './useMapController';
import { useLivePosition } from './useSensor';

interface MapCanvasProps extends Pick<MapSurfaceProps, 'bottomInset' | 'onPress' | 'onLongPress'> {
    controller: MapController;
    markers?: readonly SurfaceMarker[];
    /** Overlay controls. */
    children: ReactNode;
}

function createUserMarker(position: PositionFix, label: string): SurfaceMarker {
    return {
        key: 'user',
        position,
        label,
        content: <View style={markerStyles.userDot} />,
        size: { width: USER_DOT_SIZE, height: USER_DOT_SIZE },
        anchorY: 0.5,
        // Below the pins, so that a spot at the user's position stays pressable.
        zIndex: 0,
    };
}

function createAccuracyCircle(position: PositionFix | null): SurfaceCircle | null {
    const { accent } = lightTheme.colors;
    return position?.accuracyM
        ? {
              center: position,
              radiusM: position.accuracyM,
              fillColor: `${accent}2E`,
              strokeColor: `${accent}66`,
          }
        : null;
}

/** An interactive map with the displayed layer and the user's position. */
export function MapCanvas({
    controller,
    markers = [],
    bottomInset,
    onPress,
    onLongPress,
    children,
}: MapCanvasProps): ReactElement {
    const {
        surfaceRef,
        size,
        initialViewport,
        displayedLayer,
        handleLayout,
        handleViewportChange,
    } = controller;
    const styles = useStyles();
    const { t } = useTranslation();
    const { MapSurface } = useDependencies();
    const isOnline = useAppSelector(selectIsOnline);
    const position = useLivePosition();

    return (
        <View style={styles.canvas} onLayout={handleLayout}>
            <MapSurface
                ref={surfaceRef}
                size={size}
                bottomInset={bottomInset}
                initialViewport={initialViewport}
                layer={displayedLayer}
                isOffline={!isOnline}
                markers={
                    position
                        ? [createUserMarker(position, t('map.yourPosition')), ...markers]
                        : markers
                }
                circle={createAccuracyCircle(position)}
                onViewportChange={handleViewportChange}
                onPress={onPress}
                onLongPress={onLongPress}
            />
            {children}
        </View>
    );
}
