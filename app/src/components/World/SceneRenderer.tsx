import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import type { WebGLRenderer } from 'three';

import type { GlSurface } from '../../ports/GlSurface';
import type { Viewport } from '../../scene/view';
import type { WorldScene, WorldState } from '../../scene/WorldScene';

/** Idle motion is slow, so 30 frames per second suffice. Gestures draw at the display's rate. */
const IDLE_FRAME_INTERVAL_MS = 1000 / 30;
const MAX_FRAME_SECONDS = 0.1;

/** A positive priority tells react-three-fiber that the frame callback does the drawing. */
const RENDER_PRIORITY = 1;

export interface RendererHandle {
    renderer: WebGLRenderer;
    requestFrame: () => void;
}

interface SceneRendererProps {
    ref: Ref<RendererHandle>;
    surface: GlSurface;
    world: WorldScene;
    state: WorldState;
    viewport: Viewport;
    isDrawing: boolean;
    isMotionReduced: boolean;
    onFirstFrame: () => void;
    onError: () => void;
}

/** Draws `world` with the renderer of the surrounding canvas. It is mounted once per GL context. */
export function SceneRenderer({
    ref,
    surface,
    world,
    state,
    viewport,
    isDrawing,
    isMotionReduced,
    onFirstFrame,
    onError,
}: SceneRendererProps): null {
    const renderer = useThree((root) => root.gl);
    const invalidate = useThree((root) => root.invalidate);
    const hasDrawn = useRef(false);

    useImperativeHandle(ref, () => ({ renderer, requestFrame: () => invalidate() }), [
        renderer,
        invalidate,
    ]);

    useLayoutEffect(
        () => world.attachRenderer(renderer, invalidate),
        [world, renderer, invalidate],
    );

    useLayoutEffect(() => {
        if (isDrawing) {
            world.setState(state);
            world.rig.setViewport(viewport);
            invalidate();
        }
    }, [world, state, viewport, isDrawing, invalidate]);

    useEffect(() => {
        if (!isDrawing || isMotionReduced) {
            return undefined;
        }
        const timer = setInterval(() => invalidate(), IDLE_FRAME_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isDrawing, isMotionReduced, invalidate]);

    useFrame((_root, deltaSeconds) => {
        if (!isDrawing) {
            return;
        }
        if (isMotionReduced) {
            world.finishTransitions();
        } else {
            world.advanceTime(Math.min(deltaSeconds, MAX_FRAME_SECONDS));
        }
        // No error boundary covers the frame loop.
        try {
            surface.waitForPreviousFrame(renderer);
            world.renderFrame(renderer);
        } catch {
            onError();
            return;
        }
        if (world.isInTransition()) {
            invalidate();
        }
        if (!hasDrawn.current) {
            hasDrawn.current = true;
            onFirstFrame();
        }
    }, RENDER_PRIORITY);

    return null;
}
