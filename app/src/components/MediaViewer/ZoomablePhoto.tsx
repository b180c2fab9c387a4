import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MediaFile } from '../../domain/types';
import { FullPhoto } from './FullPhoto';
import { useStyles } from './styles';
import { constrainZoom, NO_ZOOM, scaleZoom, type Size } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface ZoomablePhotoProps {
    photo: MediaFile;
    label: string;
    /** While true, dragging pans the photo. Changing it to false resets the zoom. */
    isZoomed: boolean;
    onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
    photo,
    label,
    isZoomed,
    onZoomChange,
}: ZoomablePhotoProps): ReactElement {
    const styles = useStyles();
    const zoom = useSharedValue(NO_ZOOM);
    const viewport = useSharedValue(UNMEASURED_SIZE);
    const image = useSharedValue(UNMEASURED_SIZE);

    useEffect(() => {
        if (!isZoomed) {
            zoom.set(withTiming({ ...NO_ZOOM }));
        }
    }, [isZoomed, zoom]);

    const pinch = Gesture.Pinch()
        .onStart(() => scheduleOnRN(onZoomChange, true))
        .onChange(({ scaleChange, focalX, focalY }) => {
            const scaled = scaleZoom(
                zoom.get(),
                scaleChange,
                { x: focalX, y: focalY },
                viewport.get(),
            );
            zoom.set(constrainZoom(scaled, image.get(), viewport.get()));
        })
        .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

    const pan = Gesture.Pan()
        .enabled(isZoomed)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { scale, x, y } = zoom.get();
            zoom.set(
                constrainZoom(
                    { scale, x: x + changeX, y: y + changeY },
                    image.get(),
                    viewport.get(),
                ),
            );
        });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(40)
        .onEnd(({ x, y }) => {
            if (!isZoomed) {
                const scaled = scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport.get());
                zoom.set(withTiming({ ...constrainZoom(scaled, image.get(), viewport.get()) }));
            }
            scheduleOnRN(onZoomChange, !isZoomed);
        });

    const zoomStyle = useAnimatedStyle(() => {
        const { scale, x, y } = zoom.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View
                collapsable={false}
                onLayout={({ nativeEvent: { layout } }) =>
                    viewport.set({ width: layout.width, height: layout.height })
                }
                style={styles.fill}
            >
                <Animated.View style={[styles.fill, zoomStyle]}>
                    <FullPhoto
                        photo={photo}
                        label={label}
                        contentFit="contain"
                        allowDownscaling={false}
                        onLoad={({ source: { width, height } }) => image.set({ width, height })}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
