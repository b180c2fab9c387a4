import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAttribution, type MapLayer } from '../../domain/map/mapLayers';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Dialog, Icon, PressableScale, Text } from '../ui';
import { SourceLogo } from './SourceLogo';
import { useStyles } from './styles';

/** The short credit, which opens the full attribution and the licence. */
export function MapAttribution({ layer }: { layer: MapLayer }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const now = useAppSelector(selectNow);
    const [isOpen, setIsOpen] = useState(false);
    const credit = formatAttribution(layer.credit, now);

    return (
        <>
            <PressableScale
                aria-label={t('map.source', { credit })}
                hitSlop={15}
                onPress={() => setIsOpen(true)}
                style={styles.attribution}
            >
                {layer.logoUrl !== undefined && <SourceLogo url={layer.logoUrl} />}
                <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.credit}>
                    {credit}
                </Text>
                <Icon name="information-outline" size={12} color="textSecondary" />
            </PressableScale>
            <Dialog
                visible={isOpen}
                onClose={() => setIsOpen(false)}
                title={layer.name}
                message={formatAttribution(layer.attribution, now)}
            >
                {layer.licence !== null && (
                    <Text color="textSecondary">
                        {t('map.licence', { licence: layer.licence })}
                    </Text>
                )}
            </Dialog>
        </>
    );
}
