import type { BufferGeometry } from 'three';

import type { FamilyId } from '../../domain/catalog';
import { createRandomGenerator, type RandomGenerator } from '../../domain/random';
import type { WorldTier } from '../../domain/types';
import { createIsland, getSurfacePoint, type Island } from '../../domain/world/island';
import { getIslandSlots } from '../../domain/world/slots';
import type { Point, Slot } from '../../domain/world/types';
import { MeshBuilder, createGeometry, type Vertex } from '../geometry/MeshBuilder';
import { addModel } from '../geometry/models';
import type { Primitive } from '../geometry/primitives';
import { scatterScenery, type SceneryItem } from '../scenery/scatter';
import { addCliffs } from './cliffs';
import { addMountain } from './mountains';
import { addPlateaus } from './plateaus';
import { TIER_STYLES, type TierStyle } from './tierStyles';
import { buildEdges, findRims, type Corner, type Edge } from './topology';
import { addUnderside } from './underside';
import { scatterVines } from './vines';
import { buildWaterGeometry, buildWaterfallGeometry, createSpray } from './water';

/** Everything about a tier that does not depend on the journal's spots. */
export interface Terrain {
    island: Island;
    style: TierStyle;
    slots: Slot[];
    ground: BufferGeometry;
    water: BufferGeometry;
    waterfalls: BufferGeometry;
    scenery: SceneryItem[];
    lanterns: Point[];
    /** The points that the camera keeps in view. */
    outline: Point[];
}

const TERRAIN_SEED = 7;

/** `maxLength` is in cells: the largest island's fall would otherwise reach behind the tier card. */
const RIM_FALL = { lengthRatio: 0.9, maxLength: 6.5 };

/** Boulders that float beside the underside, in island radii. */
const DEBRIS = [
    { x: -0.82, y: -0.58, radius: 0.05 },
    { x: -0.68, y: -0.86, radius: 0.038 },
    { x: -0.5, y: -1.04, radius: 0.026 },
    { x: 0.8, y: -0.64, radius: 0.03 },
    { x: 0.66, y: -0.88, radius: 0.046 },
];

const DEBRIS_DEPTH = 0.45;

/** Themes that borrow another region for the islet's rear terraces or for its clearing. */
const ISLET_TERRACE_REGIONS: Partial<Record<FamilyId, FamilyId>> = {
    water: 'lake',
    meadow: 'lake',
};
const ISLET_CLEARING_REGIONS: Partial<Record<FamilyId, FamilyId>> = { forest: 'lake' };

const ISLET_MOUNTAINS = [
    { x: -0.35, row: 0.5, radius: 0.8, height: 1.7 },
    { x: 0.6, row: 0.55, radius: 0.6, height: 1.15 },
];

/** Dresses the first tier's islet as one region. Its shape and slots stay the same. */
function applyTheme(island: Island, theme: FamilyId): Island {
    const cells = island.cells.map((cell) => ({
        ...cell,
        region: (cell.y > 0 ? ISLET_TERRACE_REGIONS : ISLET_CLEARING_REGIONS)[theme] ?? theme,
    }));
    const mountains = (theme === 'peaks' || theme === 'snow' ? ISLET_MOUNTAINS : []).map(
        ({ radius, height, ...position }) => ({
            ...getSurfacePoint(cells, position),
            radius,
            height,
        }),
    );
    return { ...island, cells, mountains };
}

function createDebris(islandRadius: number): Primitive[] {
    return DEBRIS.map(({ x, y, radius }) => ({
        shape: 'sphere',
        radius: radius * islandRadius,
        roughness: 0.22,
        at: [x * islandRadius, y * islandRadius, DEBRIS_DEPTH * islandRadius],
        paint: 'underside',
        tones: [0.15, 0.6],
    }));
}

/** Adds the cliffs and the underside of each land mass, and returns their outermost points. */
function addRock(
    builder: MeshBuilder,
    edges: readonly Edge[],
    depthRatio: number,
    random: RandomGenerator,
): Point[] {
    const rimBases = new Map<Corner, Vertex>();
    const outline = findRims(edges).flatMap((rim) => {
        const { rimBase, tip } = addUnderside(builder, rim, depthRatio, random);
        rim.forEach((corner, index) => rimBases.set(corner, rimBase[index]));
        return [tip, ...rim.map(({ x, z, cells }) => ({ x, y: cells[0].y, z }))];
    });
    addCliffs(builder, edges, rimBases, random);
    return outline;
}

function getOrigin({ at: [x, y, z] = [0, 0, 0] }: Primitive): Point {
    return { x, y, z };
}

/** `theme` is null above the first tier, where the island has all nine regions. */
export function buildTerrain(tier: WorldTier, theme: FamilyId | null): Terrain {
    const plainIsland = createIsland(tier);
    const island = theme ? applyTheme(plainIsland, theme) : plainIsland;
    const slots = getIslandSlots(plainIsland);
    const style = TIER_STYLES[tier];
    const random = createRandomGenerator(TERRAIN_SEED);
    const edges = buildEdges(island.cells, random);
    const structures = style.createStructures(({ lift = 0, ...position }) => {
        const point = getSurfacePoint(island.cells, position);
        return { ...point, y: point.y + lift };
    });

    const builder = new MeshBuilder();
    addPlateaus(builder, edges, style.groundPaints, random);
    const rockOutline = addRock(builder, edges, style.depthRatio, random);
    island.mountains.forEach((mountain) => addMountain(builder, mountain, random));
    addModel(builder, [
        ...structures,
        ...createSpray(edges, random),
        ...createDebris(island.radius),
    ]);

    const structurePoints = structures.map(getOrigin);
    const skyline = [...slots, ...structurePoints, island.cells[0]].map(({ x, y, z }) => ({
        x,
        y: y + 1,
        z,
    }));
    return {
        island,
        style,
        slots,
        ground: createGeometry(builder.toMeshData()),
        water: buildWaterGeometry(edges),
        waterfalls: buildWaterfallGeometry(
            edges,
            Math.min(island.radius * RIM_FALL.lengthRatio, RIM_FALL.maxLength),
        ),
        scenery: [
            ...scatterScenery(island, style, structurePoints, random),
            ...scatterVines(edges, style.groveTreeScale, random),
        ],
        lanterns: structures.filter(({ paint }) => paint === 'lantern').map(getOrigin),
        outline: [...rockOutline, ...skyline],
    };
}
