import type { RenderProps } from '@react-three/fiber';
import type { ComponentType, PropsWithChildren } from 'react';
import type { WebGLRenderer } from 'three';

type CanvasProps = PropsWithChildren<Pick<RenderProps<HTMLCanvasElement>, 'frameloop' | 'shadows'>>;

/** The platform's react-three-fiber canvas. It is loaded on demand, since it evaluates three.js. */
export interface GlSurface {
    Canvas: ComponentType<CanvasProps>;
    /** Returns the URI of a JPEG of the frame that `renderer` has just drawn. */
    captureFrame(renderer: WebGLRenderer): Promise<string>;
}
