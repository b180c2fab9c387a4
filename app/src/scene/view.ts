import { MathUtils } from 'three';

import { SHARE_CARD_SIZE } from '../domain/share/shareCard';
import { VIEW_PITCH } from '../domain/world/island';

/** A position or distance on the screen, in points from the canvas's top left. */
export interface ScreenPoint {
    x: number;
    y: number;
}

/** The canvas size, and the band between header and tier card into which the island is fitted. */
export interface Viewport {
    width: number;
    height: number;
    frameTop: number;
    frameBottom: number;
}

/** The user's changes to the fitted view. Angles are in radians and `pan` is in points. */
export interface View {
    yaw: number;
    pitch: number;
    zoom: number;
    panX: number;
    panY: number;
}

export const DEFAULT_VIEW: View = { yaw: 0, pitch: VIEW_PITCH, zoom: 1, panX: 0, panY: 0 };

const MAX_YAW = MathUtils.degToRad(30);
const MIN_PITCH = MathUtils.degToRad(20);
const MAX_PITCH = MathUtils.degToRad(48);
const RADIANS_PER_POINT = 0.004;

/** The frame leaves room for the card's caption. */
export const SHARE_CARD_VIEWPORT: Viewport = {
    ...SHARE_CARD_SIZE,
    frameTop: SHARE_CARD_SIZE.height * 0.03,
    frameBottom: SHARE_CARD_SIZE.height * 0.9,
};

export function orbitView(view: View, drag: ScreenPoint): View {
    return {
        ...view,
        yaw: MathUtils.clamp(view.yaw - drag.x * RADIANS_PER_POINT, -MAX_YAW, MAX_YAW),
        pitch: MathUtils.clamp(view.pitch + drag.y * RADIANS_PER_POINT, MIN_PITCH, MAX_PITCH),
    };
}

/** The pan is limited so that the magnified frame always covers the original one. */
export function panView(view: View, drag: ScreenPoint, viewport: Viewport): View {
    const maxPanX = ((view.zoom - 1) * viewport.width) / 2;
    const maxPanY = ((view.zoom - 1) * (viewport.frameBottom - viewport.frameTop)) / 2;
    return {
        ...view,
        panX: MathUtils.clamp(view.panX + drag.x, -maxPanX, maxPanX),
        panY: MathUtils.clamp(view.panY + drag.y, -maxPanY, maxPanY),
    };
}

export function getFrameCenter({ width, frameTop, frameBottom }: Viewport): ScreenPoint {
    return { x: width / 2, y: (frameTop + frameBottom) / 2 };
}

/** Changes the zoom to `zoom` while the scene stays fixed under `focus`. */
export function zoomView(view: View, zoom: number, focus: ScreenPoint, viewport: Viewport): View {
    const center = getFrameCenter(viewport);
    const growth = zoom / view.zoom - 1;
    const drag = {
        x: (center.x + view.panX - focus.x) * growth,
        y: (center.y + view.panY - focus.y) * growth,
    };
    return panView({ ...view, zoom }, drag, viewport);
}

export function interpolateViews(from: View, to: View, fraction: number): View {
    const interpolate = (key: keyof View): number => MathUtils.lerp(from[key], to[key], fraction);
    return {
        yaw: interpolate('yaw'),
        pitch: interpolate('pitch'),
        zoom: interpolate('zoom'),
        panX: interpolate('panX'),
        panY: interpolate('panY'),
    };
}
