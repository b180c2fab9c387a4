import type { GlSurface } from '../../app/src/ports/GlSurface';

/** Simulates a device without GL, which keeps three.js out of tests that do not need it. */
export function loadUnavailableGlSurface(): Promise<GlSurface> {
    return Promise.reject(new Error('No GL context is available'));
}
