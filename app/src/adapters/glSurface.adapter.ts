// Must stay first: @react-three/fiber throws while it is evaluated without this polyfill.
import '../polyfills';

import { Canvas } from '@react-three/fiber/native';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';

import type { GlSurface } from '../ports/GlSurface';

const JPEG_QUALITY = 0.95;

/** Load this module with `import()`, so that launch does not wait for three.js. */
export const glSurface: GlSurface = {
    Canvas,
    async captureFrame(renderer) {
        const context = renderer.getContext() as ExpoWebGLRenderingContext;
        const snapshot = await GLView.takeSnapshotAsync(context, {
            format: 'jpeg',
            compress: JPEG_QUALITY,
        });
        return snapshot.localUri;
    },
};
