/** Geometry of a zoomed photo. The functions are worklets, which gestures call on the UI thread. */

export interface Size {
    width: number;
    height: number;
}

/** A scale about the viewport's centre, followed by a translation in viewport units. */
export interface Zoom {
    scale: number;
    x: number;
    y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Multiplies the scale by `factor` and keeps the content under the focal point in position. */
export function scaleZoom(
    zoom: Zoom,
    factor: number,
    focal: { x: number; y: number },
    viewport: Size,
): Zoom {
    'worklet';
    const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
    const ratio = scale / zoom.scale;
    const focalX = focal.x - viewport.width / 2;
    const focalY = focal.y - viewport.height / 2;
    return { scale, x: focalX + (zoom.x - focalX) * ratio, y: focalY + (zoom.y - focalY) * ratio };
}

/** Limits the translation so that no edge of the fitted `image` moves into the viewport. */
export function constrainZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
    'worklet';
    const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
    const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
    const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
    return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
