import { WebGLRenderTarget, type WebGLRenderer } from 'three';

import { SHARE_CARD_SIZE } from '../../domain/share/shareCard';
import type { GlSurface } from '../../ports/GlSurface';
import type { WorldScene } from '../../scene/WorldScene';

/**
 * expo-gl has no multisampled render targets, so the card smooths edges by scaling a larger image
 * down. The result stays within 2,048 pixels, the texture size that OpenGL ES 3 guarantees.
 */
const SUPERSAMPLING_FACTOR = 1.5;

/**
 * Returns the URI of an image of `world`, framed for the share card. It is drawn off screen, since
 * a phone discards the canvas's pixels once it has presented them.
 */
export function captureShareImage(
    world: WorldScene,
    renderer: WebGLRenderer,
    surface: GlSurface,
): Promise<string> {
    const target = new WebGLRenderTarget(
        SHARE_CARD_SIZE.width * SUPERSAMPLING_FACTOR,
        SHARE_CARD_SIZE.height * SUPERSAMPLING_FACTOR,
    );
    const restoreCamera = world.rig.frameShareCard();
    try {
        renderer.setRenderTarget(target);
        world.renderFrame(renderer);
        return surface.captureRenderTarget(renderer, target);
    } finally {
        restoreCamera();
        renderer.setRenderTarget(null);
        target.dispose();
    }
}
