import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import ReanimatedSwipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { calculateDistanceM } from '../../domain/geo';
import type { SpotSummary } from '../../domain/types';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Icon, SpotCard, Text } from '../ui';
import { useStyles } from './styles';
import { useToggleFavourite } from './useToggleFavourite';

interface SpotRowProps {
    spot: SpotSummary;
    onRequestDelete: (spot: SpotSummary) => void;
}

/** A spot card that reveals a delete button on a swipe. Screen readers get a delete action. */
export const SpotRow = memo(function SpotRow({
    spot,
    onRequestDelete,
}: SpotRowProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const position = useAppSelector(selectPosition);
    const toggleFavourite = useToggleFavourite();
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [isSwiped, setIsSwiped] = useRecyclingState(false, [spot.id]);

    // FlashList reuses this component for other spots, which must not inherit an open swipe.
    useEffect(() => swipeableRef.current?.reset(), [spot.id]);

    function requestDelete(): void {
        swipeableRef.current?.close();
        onRequestDelete(spot);
    }

    function openSpot(): void {
        if (!isSwiped) {
            navigation.navigate('SpotDetail', { spotId: spot.id });
        }
    }

    function renderDeleteButton(): ReactElement {
        return (
            <Pressable
                role="button"
                aria-hidden={!isSwiped}
                disabled={!isSwiped}
                onPress={requestDelete}
                style={({ pressed }) => [
                    styles.deleteButton,
                    pressed && styles.pressedDeleteButton,
                ]}
            >
                <Icon name="trash-can-outline" color="onError" />
                <Text variant="label" color="onError">
                    {t('common.delete')}
                </Text>
            </Pressable>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={renderDeleteButton}
            onSwipeableOpenStartDrag={() => setIsSwiped(true)}
            onSwipeableClose={() => setIsSwiped(false)}
            containerStyle={styles.row}
        >
            <SpotCard
                spot={spot}
                distanceM={position && calculateDistanceM(position, spot)}
                accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
                onAccessibilityAction={requestDelete}
                onPress={openSpot}
                onToggleFavourite={() => toggleFavourite(spot)}
            />
        </ReanimatedSwipeable>
    );
});
