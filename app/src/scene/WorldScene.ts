import { InstancedMesh, Mesh, Scene, type WebGLRenderer } from 'three';

import type { FamilyId } from '../domain/catalog';
import { clamp } from '../domain/numbers';
import type { Season } from '../domain/season';
import type { WorldTier } from '../domain/types';
import type { Daylight } from '../domain/world/daylight';
import { findMinimum } from '../domain/world/island';
import { getRegion } from '../domain/world/slotAssignment';
import type { WorldSlot } from '../domain/world/types';
import { buildGroundLightTexels } from './appearance/groundLight';
import { applyLighting } from './appearance/lighting';
import { buildPaletteTexels, setTexels } from './appearance/palette';
import { aimShadowLight, createShadowLight } from './appearance/shadowLight';
import { CameraRig } from './CameraRig';
import { buildHaloGeometry, buildParticleGeometry } from './effects/sprites';
import { buildLandmarkGeometry } from './landmarks/landmarkGeometry';
import { createLayers, replaceGeometry } from './layers';
import { populateTerrain, type SpotLandmark } from './population';
import { buildSceneryMeshes } from './scenery/sceneryMeshes';
import { createUniforms } from './shaders/uniforms';
import { buildTerrain, type Terrain } from './terrain/terrain';
import { DEFAULT_VIEW, type ScreenPoint } from './view';

export interface WorldState {
    tier: WorldTier;
    /** Oldest spot first. Pass the same array while the slots are unchanged. */
    slots: readonly WorldSlot[];
    season: Season;
    daylight: Daylight;
}

const MIN_TAP_RADIUS = 22;
const TAP_RADIUS_IN_CELLS = 0.7;

const GROWTH = { delaySeconds: 0.35, durationSeconds: 0.9, overshoot: 2.2 };

/** Shader time restarts after this long, before 32-bit floats make the motion uneven. */
const TIME_PERIOD_SECONDS = 3600;

/** The first tier's islet takes the theme of the oldest spot. */
function getTheme({ tier, slots }: WorldState): FamilyId | null {
    if (tier > 1) {
        return null;
    }
    return slots.length > 0 ? getRegion(slots[0].activityId) : 'meadow';
}

/** Rises from 0 to slightly above 1 and settles at 1. */
function getGrowthScale(elapsedSeconds: number): number {
    const progress = (elapsedSeconds - GROWTH.delaySeconds) / GROWTH.durationSeconds;
    const remainder = 1 - clamp(progress, 0, 1);
    return 1 + remainder * remainder * (GROWTH.overshoot - (GROWTH.overshoot + 1) * remainder);
}

/** The diorama. It holds no GL context, so it outlives any canvas that draws it. */
export class WorldScene {
    readonly scene = new Scene();
    readonly uniforms = createUniforms();
    readonly rig = new CameraRig(this.uniforms);
    private readonly layers = createLayers(this.uniforms);
    private readonly light = createShadowLight();
    private state: WorldState | null = null;
    private terrain: Terrain | null = null;
    private landmarks: SpotLandmark[] = [];
    private growthSeconds = 0;

    constructor() {
        // No mesh is ever transformed, so three.js need not recompute their matrices per frame.
        this.scene.matrixWorldAutoUpdate = false;
        this.scene.add(this.light, this.layers.scenery, ...Object.values(this.layers.meshes));
    }

    /** Rebuilds only the parts that depend on what differs from the previous state. */
    setState(state: WorldState): void {
        const previous = this.state;
        const isSameIsland =
            previous?.tier === state.tier && getTheme(previous) === getTheme(state);
        const terrain = isSameIsland && this.terrain ? this.terrain : this.replaceTerrain(state);
        const isSameSeason = previous?.season === state.season;
        if (!isSameSeason) {
            setTexels(this.uniforms.palette.value, buildPaletteTexels(state.season));
            replaceGeometry(this.layers.meshes.particles, buildParticleGeometry(state.season));
        }
        if (!isSameIsland || !isSameSeason || previous.slots !== state.slots) {
            this.replacePopulation(terrain, state);
        }
        applyLighting(this.uniforms, state.daylight, state.season);
        aimShadowLight(this.light, this.uniforms.keyDirection.value, terrain.island.radius);
        this.layers.meshes.halos.visible = this.uniforms.glowGain.value > 0;
        this.state = state;
    }

    /** Runs once per frame. Idle motion is computed in the shaders and allocates nothing. */
    advanceTime(deltaSeconds: number): void {
        this.uniforms.time.value = (this.uniforms.time.value + deltaSeconds) % TIME_PERIOD_SECONDS;
        this.advanceTransitions(deltaSeconds);
    }

    /** Completes the growth of new landmarks and a camera reset at once. */
    finishTransitions(): void {
        this.advanceTransitions(Infinity);
    }

    isInTransition(): boolean {
        return this.isGrowing() || this.rig.isResetting();
    }

    renderFrame(renderer: WebGLRenderer): void {
        renderer.render(this.scene, this.rig.camera);
    }

    /**
     * Prepares a new renderer, and returns the function that detaches it. The geometry stays in
     * memory, so each renderer and each restored context only uploads it again.
     */
    attachRenderer(renderer: WebGLRenderer, requestFrame: () => void): () => void {
        const redraw = (): void => {
            this.light.shadow.needsUpdate = true;
            requestFrame();
        };
        // By default three.js only logs this error and draws nothing.
        renderer.debug.onShaderError = (gl, program) => {
            throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);
        };
        renderer.domElement.addEventListener('webglcontextrestored', redraw);
        redraw();
        return () => {
            renderer.domElement.removeEventListener('webglcontextrestored', redraw);
            this.releaseGpuResources();
        };
    }

    /** Returns the landmark nearest to `point` on screen, if one is within reach of a finger. */
    findLandmark(point: ScreenPoint): SpotLandmark | null {
        const getDistance = ({ center }: SpotLandmark): number => {
            const { x, y } = this.rig.projectPoint(center);
            return Math.hypot(x - point.x, y - point.y);
        };
        const nearest = findMinimum(this.landmarks, getDistance);
        const tapRadius = Math.max(
            MIN_TAP_RADIUS,
            this.rig.getPointsPerCell() * TAP_RADIUS_IN_CELLS,
        );
        return getDistance(nearest) <= tapRadius ? nearest : null;
    }

    private releaseGpuResources(): void {
        this.scene.traverse((object) => {
            if (object instanceof Mesh) {
                object.geometry.dispose();
                object.material.dispose();
                object.customDepthMaterial?.dispose();
            }
        });
        this.disposeScenery();
        this.uniforms.palette.value.dispose();
        this.uniforms.groundLight.value.dispose();
        this.light.dispose();
        this.light.shadow.map = null;
        this.light.shadow.needsUpdate = true;
    }

    private isGrowing(): boolean {
        return this.growthSeconds < GROWTH.delaySeconds + GROWTH.durationSeconds;
    }

    private advanceTransitions(deltaSeconds: number): void {
        if (this.isGrowing()) {
            this.setGrowthTime(this.growthSeconds + deltaSeconds);
        }
        this.rig.advanceReset(deltaSeconds);
    }

    private setGrowthTime(seconds: number): void {
        this.growthSeconds = seconds;
        this.uniforms.growth.value = getGrowthScale(seconds);
        this.light.shadow.needsUpdate = true;
    }

    private replaceTerrain(state: WorldState): Terrain {
        const terrain = buildTerrain(state.tier, getTheme(state));
        for (const name of ['ground', 'water', 'waterfalls'] as const) {
            replaceGeometry(this.layers.meshes[name], terrain[name]);
        }
        this.uniforms.islandRadius.value = terrain.island.radius;
        this.uniforms.enchantment.value = Number(terrain.style.isEnchanted);
        this.rig.setView(DEFAULT_VIEW);
        this.terrain = terrain;
        return terrain;
    }

    private replacePopulation(terrain: Terrain, { slots, season }: WorldState): void {
        const { meshes, scenery, sceneryMaterial } = this.layers;
        const population = populateTerrain(terrain, slots);
        this.replaceLandmarks(population.landmarks);
        this.disposeScenery();
        scenery.clear().add(...buildSceneryMeshes(population.scenery, season, sceneryMaterial));
        const centers = population.landmarks.map(({ center }) => center);
        replaceGeometry(meshes.halos, buildHaloGeometry(terrain, centers, population.scenery));
        setTexels(
            this.uniforms.groundLight.value,
            buildGroundLightTexels(terrain.island.radius, population.lamps, population.occluders),
        );
        this.rig.fitOutline([...terrain.outline, ...population.outline], terrain.style.widthShare);
    }

    /** Landmarks of spots that the previous state lacked grow in. */
    private replaceLandmarks(landmarks: SpotLandmark[]): void {
        const mesh = this.layers.meshes.landmarks;
        const knownSpotIds = new Set(this.landmarks.map(({ spotId }) => spotId));
        const added = this.state ? landmarks.filter(({ spotId }) => !knownSpotIds.has(spotId)) : [];
        const growingInstances = new Set(added.flatMap(({ instances }) => instances));
        replaceGeometry(
            mesh,
            buildLandmarkGeometry(
                landmarks.flatMap(({ instances }) => instances),
                growingInstances,
            ),
        );

        this.setGrowthTime(added.length > 0 ? 0 : Infinity);
        this.landmarks = landmarks;
    }

    private disposeScenery(): void {
        for (const mesh of this.layers.scenery.children) {
            if (mesh instanceof InstancedMesh) {
                mesh.geometry.dispose();
                mesh.dispose();
            }
        }
    }
}
