import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFallbackReason } from '../../domain/map/layerSelection';
import { createViewport, DETAIL_ZOOM } from '../../domain/map/viewport';
import { selectIsOnline } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';
import { LayerChips } from './LayerChips';
import { getLayerTitle } from './layerTitle';
import { LocateButton } from './LocateButton';
import { useStyles } from './styles';
import type { MapController } from './useMapController';
import { useMapLayers } from './useMapLayers';

interface MapControlsProps {
    controller: MapController;
    /** Buttons above the locate button. */
    children?: ReactNode;
}

/** The top of a map: layer chips, notices and floating buttons. */
export function MapControls({
    controller: { viewport, selectLayer, animateTo },
    children,
}: MapControlsProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { activeLayer } = useMapLayers();
    const isOnline = useAppSelector(selectIsOnline);
    const fallbackReason = getFallbackReason(activeLayer, viewport);

    return (
        <View style={styles.controls}>
            <View style={styles.leadingControls}>
                <LayerChips onSelect={selectLayer} />
                {!isOnline && (
                    <Banner
                        icon="cloud-off-outline"
                        title={t('common.offline')}
                        message={t('map.offlineMessage')}
                        style={styles.notice}
                    />
                )}
                {fallbackReason && (
                    <Banner
                        variant="info"
                        message={t(`map.fallback.${fallbackReason}`, {
                            layer: getLayerTitle(activeLayer, t),
                        })}
                        style={styles.notice}
                    />
                )}
            </View>
            <View style={styles.buttons}>
                {children}
                <LocateButton
                    onLocate={(position) =>
                        animateTo(createViewport(position, Math.max(viewport.zoom, DETAIL_ZOOM)))
                    }
                />
            </View>
        </View>
    );
}
