import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCoordinates } from '../../domain/coordinates';
import { calculateDistanceM } from '../../domain/geo';
import { getCentroid } from '../../domain/photoClusters';
import type { SuggestionCandidate } from '../../domain/suggestions';
import { useFormatters } from '../../locales/useFormatters';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { MiniMap } from '../MiniMap/MiniMap';
import { BottomSheet, Button, Text } from '../ui';
import { formatDateRange } from './formatDateRange';
import { PhotoMosaic } from './PhotoMosaic';
import { MAP_HEIGHT, useStyles } from './SuggestionMapSheet.styles';
import type { SuggestionActions } from './useSuggestionActions';

/** Wide enough to show the nearest village names. */
const MAP_ZOOM = 13;

interface SuggestionMapSheetProps {
    visible: boolean;
    candidate: SuggestionCandidate;
    actions: SuggestionActions;
    onClose: () => void;
}

/** The only part of photo discovery that requests map tiles, and only while it is open. */
export function SuggestionMapSheet({
    visible,
    candidate,
    actions,
    onClose,
}: SuggestionMapSheetProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const formatters = useFormatters();
    const devicePosition = useAppSelector(selectPosition);
    const [mapWidth, setMapWidth] = useState(0);
    const position = getCentroid(candidate);

    function closeAndRun(action: (candidate: SuggestionCandidate) => void): void {
        onClose();
        action(candidate);
    }

    const footer = (
        <View style={styles.buttons}>
            <Button
                label={t('discovery.suggestions.dismiss')}
                variant="outlined"
                onPress={() => closeAndRun(actions.dismissCandidate)}
                style={styles.button}
            />
            <Button
                label={t('discovery.suggestions.accept')}
                onPress={() => closeAndRun(actions.acceptCandidate)}
                style={styles.button}
            />
        </View>
    );

    return (
        <BottomSheet
            visible={visible}
            onClose={onClose}
            title={formatDateRange(candidate.localDates, formatters, t)}
            footer={footer}
        >
            <View
                onLayout={(event) => setMapWidth(event.nativeEvent.layout.width)}
                style={styles.map}
            >
                {mapWidth > 0 && (
                    <MiniMap
                        position={position}
                        familyId={null}
                        width={mapWidth}
                        height={MAP_HEIGHT}
                        zoom={MAP_ZOOM}
                    />
                )}
            </View>
            <View style={styles.details}>
                <Text variant="label">{formatCoordinates(position)}</Text>
                {devicePosition && (
                    <Text variant="caption" color="textSecondary">
                        {t('common.distanceAway', {
                            distance: formatters.formatDistance(
                                calculateDistanceM(devicePosition, position),
                            ),
                        })}
                    </Text>
                )}
            </View>
            <PhotoMosaic assetIds={candidate.assetIds} />
        </BottomSheet>
    );
}
