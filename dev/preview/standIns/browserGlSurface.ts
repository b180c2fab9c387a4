import '../../../app/src/polyfills';

import { Canvas } from '@react-three/fiber';

import type { GlSurface } from '../../../app/src/ports/GlSurface';

export const browserGlSurface: GlSurface = {
    Canvas,
    captureFrame: async (renderer) => renderer.domElement.toDataURL('image/jpeg', 0.95),
};
