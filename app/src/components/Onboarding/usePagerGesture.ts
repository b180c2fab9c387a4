import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
    clamp,
    Easing,
    type SharedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

const SNAP_TIMING = { duration: durations.enter, easing: Easing.out(Easing.cubic) };

/** The release velocity is extrapolated over this duration, so a short flick turns the page. */
const PROJECTION_SECONDS = 0.25;

interface PagerOptions {
    pageIndex: number;
    pageCount: number;
    pageWidth: number;
    onChangeIndex: (index: number) => void;
}

/** Returns a horizontal paging gesture and the fractional page index that it animates. */
export function usePagerGesture({ pageIndex, pageCount, pageWidth, onChangeIndex }: PagerOptions): {
    gesture: PanGesture;
    position: SharedValue<number>;
} {
    const position = useSharedValue(pageIndex);

    useEffect(() => position.set(withTiming(pageIndex, SNAP_TIMING)), [pageIndex, position]);

    const gesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .onUpdate(({ translationX }) =>
            position.set(clamp(pageIndex - translationX / pageWidth, 0, pageCount - 1)),
        )
        .onEnd(({ translationX, velocityX }) => {
            const pageDelta = Math.round(
                (translationX + velocityX * PROJECTION_SECONDS) / pageWidth,
            );
            const targetIndex = clamp(pageIndex - Math.sign(pageDelta), 0, pageCount - 1);
            position.set(withTiming(targetIndex, SNAP_TIMING));
            onChangeIndex(targetIndex);
        });

    return { gesture, position };
}
