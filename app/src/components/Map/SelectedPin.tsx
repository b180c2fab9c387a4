import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { FamilyId } from '../../domain/catalog';
import { SELECTED_PIN_SCALE, SpotPin } from '../MapCanvas/SpotPin';
import { pinStyles } from './styles';

const SPRING_CONFIG = { damping: 16, stiffness: 220, mass: 1 };
/** Android draws a marker into a bitmap once, which would keep the first frame of an animation. */
const INITIAL_SCALE = Platform.OS === 'android' ? 1 : 1 / SELECTED_PIN_SCALE;

/** Springs from the size of an unselected pin to its own size. */
export function SelectedPin({ familyId }: { familyId: FamilyId }): ReactElement {
    const scale = useSharedValue(INITIAL_SCALE);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        scale.set(withSpring(1, SPRING_CONFIG));
    }, [scale]);

    return (
        <Animated.View style={[pinStyles.scaledFromTip, scaleStyle]}>
            <SpotPin familyId={familyId} scale={SELECTED_PIN_SCALE} />
        </Animated.View>
    );
}
