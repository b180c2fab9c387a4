import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import { formatCoordinates } from '../../domain/coordinates';
import { createViewport, DETAIL_ZOOM, isCenteredOn } from '../../domain/map/viewport';
import type { Coordinates } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import { MapAttribution } from '../MapCanvas/MapAttribution';
import { MapCanvas } from '../MapCanvas/MapCanvas';
import { MapControls } from '../MapCanvas/MapControls';
import { MapUnavailable } from '../MapCanvas/MapUnavailable';
import { CenteredPin, SELECTED_PIN_SCALE } from '../MapCanvas/SpotPin';
import { useMapController } from '../MapCanvas/useMapController';
import { Button, Screen, ScreenHeader, SnackbarProvider, Text } from '../ui';
import { useStyles } from './styles';

/** The height of a two-line credit and its margin. */
const ATTRIBUTION_INSET = 52;

interface PositionPickerProps {
    /** With `null`, the map opens where the Map tab does. */
    initialPosition: Coordinates | null;
    familyId: FamilyId | null;
    onConfirm: (position: Coordinates) => void;
    onCancel: () => void;
}

function PickerMap({
    initialPosition,
    familyId,
    onConfirm,
    onCancel,
}: PositionPickerProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const controller = useMapController(
        initialPosition && createViewport(initialPosition, DETAIL_ZOOM + 1),
    );
    const { viewport, displayedLayer, animateTo } = controller;
    const position =
        initialPosition && isCenteredOn(viewport, initialPosition)
            ? initialPosition
            : { lat: viewport.lat, lon: viewport.lon };
    const footer = (
        <>
            <View style={styles.summary}>
                <Text variant="subtitle" align="center">
                    {formatCoordinates(position)}
                </Text>
                <Text variant="caption" color="textSecondary" align="center">
                    {t('map.positionPicker.hint')}
                </Text>
            </View>
            <Button label={t('map.positionPicker.confirm')} onPress={() => onConfirm(position)} />
        </>
    );

    return (
        // The map stays inside the safe area, because iOS shifts its centre by any overlap.
        <Screen
            padded={false}
            header={<ScreenHeader title={t('map.positionPicker.title')} onClose={onCancel} />}
            footer={footer}
        >
            <SnackbarProvider>
                <MapCanvas
                    controller={controller}
                    bottomInset={ATTRIBUTION_INSET}
                    onPress={(point) => animateTo(createViewport(point, viewport.zoom))}
                >
                    <CenteredPin familyId={familyId} scale={SELECTED_PIN_SCALE} />
                    <View style={styles.overlay}>
                        <MapControls controller={controller} />
                        <View style={styles.attributionRow}>
                            <MapAttribution layer={displayedLayer} />
                        </View>
                    </View>
                </MapCanvas>
            </SnackbarProvider>
        </Screen>
    );
}

/** A full-screen map that moves under a fixed pin. It is open while mounted. */
export function PositionPicker(props: PositionPickerProps): ReactElement {
    const { t } = useTranslation();
    const { config } = useDependencies();
    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={t('map.positionPicker.title')}
            onRequestClose={props.onCancel}
        >
            {config.isMapAvailable ? (
                <PickerMap {...props} />
            ) : (
                <Screen scrollable>
                    <MapUnavailable action={{ label: t('common.back'), onPress: props.onCancel }} />
                </Screen>
            )}
        </Modal>
    );
}
