import '../../../app/src/polyfills';

import { Canvas } from '@react-three/fiber';

import type { GlSurface } from '../../../app/src/ports/GlSurface';

export const browserGlSurface: GlSurface = {
    Canvas,
    // A browser delays the next animation frame by itself while the GPU is busy.
    waitForPreviousFrame() {},
    async captureRenderTarget(renderer, target) {
        const { width, height } = target;
        const pixels = new ImageData(width, height);
        renderer.readRenderTargetPixels(target, 0, 0, width, height, pixels.data);
        const bitmap = await createImageBitmap(pixels, { imageOrientation: 'flipY' });
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
        return canvas.toDataURL('image/jpeg', 0.95);
    },
};
