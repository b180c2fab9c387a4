import { useCallback, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import type { GlSurface } from '../../ports/GlSurface';
import type { Viewport } from '../../scene/view';
import { WorldScene, type WorldState } from '../../scene/WorldScene';
import { durations } from '../../theme';
import { captureShareImage } from './captureShareImage';
import { GlErrorBoundary } from './GlErrorBoundary';
import { SceneRenderer, type RendererHandle } from './SceneRenderer';
import { SkyGradient } from './SkyGradient';
import { useStyles } from './styles';
import { useCanvasActivity } from './useCanvasActivity';
import { createWorldGesture } from './worldGestures';

const FADE_TIMING = { duration: durations.enter };

export interface WorldControls {
    resetView(): void;
    /** Returns the URI of an image of the scene, framed for the share card. */
    captureShareImage(): Promise<string>;
}

interface WorldCanvasProps {
    ref: Ref<WorldControls>;
    surface: GlSurface;
    state: WorldState;
    viewport: Viewport;
    /** `spotId` is null for the marker of an empty journal. */
    onLandmarkPress: (spotId: string | null) => void;
    onError: () => void;
}

/** Evaluates three.js: import this module only with `import()`. */
export function WorldCanvas({
    ref,
    surface,
    state,
    viewport,
    onLandmarkPress,
    onError,
}: WorldCanvasProps): ReactElement {
    const styles = useStyles();
    const [world] = useState(() => new WorldScene());
    const [handle, setHandle] = useState<RendererHandle | null>(null);
    const [hasFrame, setHasFrame] = useState(false);
    const { isMounted, isDrawing } = useCanvasActivity();
    const isMotionReduced = useReducedMotion();
    // A cover fades out over the canvas: Android creates no GL surface for a transparent view.
    const coverStyle = useAnimatedStyle(() => ({
        opacity: hasFrame ? withTiming(0, FADE_TIMING) : 1,
    }));
    if (hasFrame && !isMounted) {
        setHasFrame(false);
    }

    // When Android replaces the GL context, the new renderer mounts before the old one unmounts.
    const attachHandle = useCallback((attached: RendererHandle) => {
        setHandle(attached);
        return (): void => setHandle((current) => (current === attached ? null : current));
    }, []);

    useImperativeHandle(ref, () => ({
        resetView() {
            world.rig.startReset();
            handle?.requestFrame();
        },
        async captureShareImage() {
            if (!handle) {
                throw new Error('captureShareImage was called while the canvas has no renderer');
            }
            // On a phone the off-screen pass also presents the canvas, which then needs a frame.
            handle.requestFrame();
            return captureShareImage(world, handle.renderer, surface);
        },
    }));

    const gesture = createWorldGesture(world.rig, {
        onViewChange: () => handle?.requestFrame(),
        onTap(point) {
            const landmark = hasFrame ? world.findLandmark(point) : null;
            if (landmark) {
                onLandmarkPress(landmark.spotId);
            }
        },
    });

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                style={StyleSheet.absoluteFill}
                testID={hasFrame ? 'world-scene' : undefined}
            >
                <View style={styles.layer}>
                    {isMounted && (
                        <GlErrorBoundary onError={onError}>
                            {/* The shaders output display colours, for the canvas and the share image. */}
                            <surface.Canvas
                                flat
                                linear
                                frameloop={isDrawing ? 'demand' : 'never'}
                                shadows="percentage"
                            >
                                <SceneRenderer
                                    ref={attachHandle}
                                    surface={surface}
                                    world={world}
                                    state={state}
                                    viewport={viewport}
                                    isDrawing={isDrawing}
                                    isMotionReduced={isMotionReduced}
                                    onFirstFrame={() => setHasFrame(true)}
                                    onError={onError}
                                />
                            </surface.Canvas>
                        </GlErrorBoundary>
                    )}
                </View>
                <Animated.View style={[styles.layer, coverStyle]}>
                    <SkyGradient atmosphere={state} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
