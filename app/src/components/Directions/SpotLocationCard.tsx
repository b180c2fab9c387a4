import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getActivity } from '../../domain/catalog';
import { formatCoordinates } from '../../domain/coordinates';
import { calculateDistanceM } from '../../domain/geo';
import type { Spot } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { MiniMap } from '../MiniMap/MiniMap';
import { Card, Divider, Icon, PressableScale, Text } from '../ui';
import { LocationActions } from './LocationActions';
import { useStyles } from './styles';

const MAP_WIDTH = 124;
const MIN_MAP_HEIGHT = 96;

export function SpotLocationCard({ spot }: { spot: Spot }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDistance } = useFormatters();
    const navigation = useNavigation();
    const position = useAppSelector(selectPosition);
    const [textHeight, setTextHeight] = useState(0);
    const details = [
        position &&
            t('common.distanceAway', {
                distance: formatDistance(calculateDistanceM(position, spot)),
            }),
        spot.accuracyM === null
            ? null
            : t('directions.accurateTo', { distance: formatDistance(spot.accuracyM) }),
    ].filter((detail) => detail !== null);

    return (
        <Card padded={false}>
            <PressableScale
                onPress={() =>
                    navigation.navigate(
                        'Home',
                        { screen: 'Map', params: { spotId: spot.id } },
                        { pop: true },
                    )
                }
                style={styles.locationRow}
            >
                <View aria-hidden>
                    <MiniMap
                        position={spot}
                        familyId={getActivity(spot.activityId).familyId}
                        width={MAP_WIDTH}
                        height={Math.max(MIN_MAP_HEIGHT, textHeight)}
                    />
                </View>
                <View
                    style={styles.locationTexts}
                    onLayout={({ nativeEvent }) =>
                        setTextHeight(Math.ceil(nativeEvent.layout.height))
                    }
                >
                    <Text variant="label">{formatCoordinates(spot)}</Text>
                    {details.map((detail) => (
                        <Text key={detail} variant="caption" color="textSecondary">
                            {detail}
                        </Text>
                    ))}
                    <Text variant="label" color="link">
                        {t('directions.showOnMap')}
                    </Text>
                </View>
                <Icon name="chevron-right" size={22} color="textSecondary" />
            </PressableScale>
            <Divider />
            <LocationActions spot={spot} />
        </Card>
    );
}
