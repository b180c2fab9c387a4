import type { RenderProps } from '@react-three/fiber';
import type { ComponentType, PropsWithChildren } from 'react';
import type { WebGLRenderer, WebGLRenderTarget } from 'three';

type CanvasProps = PropsWithChildren<
    Pick<RenderProps<HTMLCanvasElement>, 'flat' | 'frameloop' | 'linear' | 'shadows'>
>;

/** The platform's react-three-fiber canvas. It is loaded on demand, since it evaluates three.js. */
export interface GlSurface {
    Canvas: ComponentType<CanvasProps>;
    /** Blocks until the previous frame has been executed, where GL would otherwise queue frames. */
    waitForPreviousFrame(renderer: WebGLRenderer): void;
    /**
     * Returns the URI of a JPEG of `target`, which must be the current target of `renderer`. Its
     * pixels are copied synchronously, so it can be disposed before the promise settles.
     */
    captureRenderTarget(renderer: WebGLRenderer, target: WebGLRenderTarget): Promise<string>;
}
