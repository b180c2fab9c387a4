// Must stay first: @react-three/fiber throws while it is evaluated without this polyfill.
import '../polyfills';

import { Canvas } from '@react-three/fiber/native';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { Platform } from 'react-native';
import type { WebGLRenderer } from 'three';

import type { GlSurface } from '../ports/GlSurface';

const JPEG_QUALITY = 0.95;

function getExpoContext(renderer: WebGLRenderer): ExpoWebGLRenderingContext {
    return renderer.getContext() as ExpoWebGLRenderingContext;
}

/** Load this module with `import()`, so that launch does not wait for three.js. */
export const glSurface: GlSurface = {
    Canvas,

    // expo-gl queues frames without a limit, so a slow GPU would lag ever further behind a gesture.
    // iOS is excluded: there a blocking call stalls JavaScript for as long as the app is inactive.
    waitForPreviousFrame(renderer) {
        if (Platform.OS === 'android') {
            getExpoContext(renderer).flushEXP();
        }
    },

    // `takeSnapshotAsync` needs a framebuffer object, and three.js does not expose the target's.
    async captureRenderTarget(renderer, { width, height }) {
        const gl = getExpoContext(renderer);
        const framebuffer = gl.createFramebuffer();
        const colorBuffer = gl.createRenderbuffer();
        const bounds = [0, 0, width, height] as const;
        gl.bindRenderbuffer(gl.RENDERBUFFER, colorBuffer);
        gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);
        gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
        gl.framebufferRenderbuffer(
            gl.DRAW_FRAMEBUFFER,
            gl.COLOR_ATTACHMENT0,
            gl.RENDERBUFFER,
            colorBuffer,
        );
        gl.blitFramebuffer(...bounds, ...bounds, gl.COLOR_BUFFER_BIT, gl.NEAREST);
        // The snapshot sees only the calls that were submitted to the GL thread before it.
        gl.flushEXP();
        try {
            const snapshot = await GLView.takeSnapshotAsync(gl, {
                framebuffer,
                rect: { x: 0, y: 0, width, height },
                format: 'jpeg',
                compress: JPEG_QUALITY,
            });
            return snapshot.localUri;
        } finally {
            gl.deleteFramebuffer(framebuffer);
            gl.deleteRenderbuffer(colorBuffer);
        }
    },
};
