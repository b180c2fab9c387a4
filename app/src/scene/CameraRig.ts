import { Box2, MathUtils, PerspectiveCamera, Sphere, Vector2, Vector3 } from 'three';

import type { Point } from '../domain/world/types';
import { BACKDROP } from './shaders/common.glsl';
import type { WorldUniforms } from './shaders/uniforms';
import {
    DEFAULT_VIEW,
    SHARE_CARD_VIEWPORT,
    getFrameCenter,
    interpolateViews,
    orbitView,
    panView,
    zoomView,
    type ScreenPoint,
    type View,
    type Viewport,
} from './view';

const FIELD_OF_VIEW_DEGREES = 26;

/** In radii of the sphere around the island. A tight depth range suits a 16-bit depth buffer. */
const CAMERA_DISTANCE = 6.5;
const DEPTH_RANGE = 1.7;

const MAX_POINTS_PER_CELL = 120;
const MIN_ZOOM_RANGE = 1.6;
const RESET_SECONDS = 0.35;

/**
 * Fits the island into the viewport's frame and applies the user's view. Zoom and pan crop the
 * projection instead of moving the camera, so the camera never enters the terrain.
 */
export class CameraRig {
    readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES);
    private view = DEFAULT_VIEW;
    private viewport: Viewport = { width: 390, ...BACKDROP };
    private readonly sphere = new Sphere(new Vector3(), 1);
    /** The island's bounds in the clip space of the uncropped default view. */
    private readonly bounds = new Box2(new Vector2(-1, -1), new Vector2(1, 1));
    private widthShare = 1;
    private reset: { from: View; elapsedSeconds: number } | null = null;

    constructor(private readonly uniforms: WorldUniforms) {}

    fitOutline(outline: readonly Point[], widthShare: number): void {
        const points = outline.map((point) => new Vector3().copy(point));
        this.widthShare = widthShare;
        this.sphere.setFromPoints(points);
        this.camera.near = this.sphere.radius * (CAMERA_DISTANCE - DEPTH_RANGE);
        this.camera.far = this.sphere.radius * (CAMERA_DISTANCE + DEPTH_RANGE);
        this.camera.clearViewOffset();
        this.positionCamera(DEFAULT_VIEW);
        this.bounds.setFromPoints(
            points.map((point) => new Vector2().copy(point.project(this.camera))),
        );
        this.setView(this.view);
    }

    setViewport(viewport: Viewport): void {
        const { width, height, frameTop, frameBottom } = viewport;
        const scale = (BACKDROP.frameBottom - BACKDROP.frameTop) / (frameBottom - frameTop);
        const middle = BACKDROP.frameTop + (height / 2 - frameTop) * scale;
        this.uniforms.backdropTransform.value.set(
            (width / 2) * scale,
            (-height / 2) * scale,
            0,
            middle,
        );
        this.viewport = viewport;
        this.setView(this.view);
    }

    setView(view: View): void {
        this.view = view;
        this.uniforms.viewYaw.value = view.yaw;
        this.positionCamera(view);
        const scale = this.getFittedScale() * view.zoom;
        const boundsCenter = this.bounds.getCenter(new Vector2());
        const frameCenter = getFrameCenter(this.viewport);
        const left = (1 + boundsCenter.x) * scale - frameCenter.x - view.panX;
        const top = (1 - boundsCenter.y) * scale - frameCenter.y - view.panY;
        this.camera.setViewOffset(
            2 * scale,
            2 * scale,
            left,
            top,
            this.viewport.width,
            this.viewport.height,
        );
    }

    orbitBy(drag: ScreenPoint): void {
        this.setView(orbitView(this.view, drag));
    }

    panBy(drag: ScreenPoint): void {
        this.setView(panView(this.view, drag, this.viewport));
    }

    zoomBy(factor: number, focus: ScreenPoint): void {
        const maxZoom = Math.max(
            MIN_ZOOM_RANGE,
            (this.view.zoom * MAX_POINTS_PER_CELL) / this.getPointsPerCell(),
        );
        const zoom = MathUtils.clamp(this.view.zoom * factor, 1, maxZoom);
        this.setView(zoomView(this.view, zoom, focus, this.viewport));
    }

    startReset(): void {
        this.reset = { from: this.view, elapsedSeconds: 0 };
    }

    isResetting(): boolean {
        return this.reset !== null;
    }

    advanceReset(deltaSeconds: number): void {
        if (!this.reset) {
            return;
        }
        this.reset.elapsedSeconds += deltaSeconds;
        const fraction = MathUtils.smoothstep(this.reset.elapsedSeconds, 0, RESET_SECONDS);
        this.setView(interpolateViews(this.reset.from, DEFAULT_VIEW, fraction));
        if (fraction === 1) {
            this.reset = null;
        }
    }

    /** Shows the whole island from the current angle. Returns the function that undoes this. */
    frameShareCard(): () => void {
        const { view, viewport } = this;
        this.view = { ...DEFAULT_VIEW, yaw: view.yaw, pitch: view.pitch };
        this.setViewport(SHARE_CARD_VIEWPORT);
        return () => {
            this.view = view;
            this.setViewport(viewport);
        };
    }

    projectPoint(point: Point): ScreenPoint {
        const { x, y } = new Vector3().copy(point).project(this.camera);
        return { x: ((1 + x) * this.viewport.width) / 2, y: ((1 - y) * this.viewport.height) / 2 };
    }

    /** Returns the width on screen of a cell at the island's centre. */
    getPointsPerCell(): number {
        const halfAngle = MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2);
        const cellsPerClipUnit = this.sphere.radius * CAMERA_DISTANCE * Math.tan(halfAngle);
        return (this.getFittedScale() * this.view.zoom) / cellsPerClipUnit;
    }

    /** Returns the points per clip-space unit at which the island fills the frame. */
    private getFittedScale(): number {
        const { width, frameTop, frameBottom } = this.viewport;
        const size = this.bounds.getSize(new Vector2());
        return Math.min((width * this.widthShare) / size.x, (frameBottom - frameTop) / size.y);
    }

    private positionCamera({ yaw, pitch }: View): void {
        const { center, radius } = this.sphere;
        this.camera.position
            .setFromSphericalCoords(radius * CAMERA_DISTANCE, Math.PI / 2 - pitch, yaw)
            .add(center);
        this.camera.lookAt(center);
        this.camera.updateMatrixWorld();
    }
}
