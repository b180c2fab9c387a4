import type { Vector3Tuple } from 'three';

import { createRandomGenerator, type RandomGenerator } from '../../domain/random';
import { FULL_TURN, createList, getCirclePoint, getJitter } from '../geometry/math';
import { translateModel, type Primitive } from '../geometry/primitives';

/** A flat layer of leaves at the end of one branch. */
interface Bough {
    center: Vector3Tuple;
    radius: number;
    lanternCount: number;
}

const TREE_SEED = 11;
const STRAND_COUNT = 7;

/** One strand of the trunk from its root up: distance from the axis, height and twist in radians. */
const STRAND_PATH = [
    { radius: 3, y: -0.4, twist: -0.35 },
    { radius: 1.7, y: 0.3, twist: -0.1 },
    { radius: 0.95, y: 1.4, twist: 0.3 },
    { radius: 0.62, y: 2.9, twist: 0.95 },
    { radius: 0.6, y: 4.3, twist: 1.55 },
    { radius: 0.45, y: 6, twist: 2.2 },
    { radius: 0.15, y: 8, twist: 2.8 },
];

const BOUGHS: Bough[] = [
    { center: [0, 10.2, -0.2], radius: 2.7, lanternCount: 0 },
    { center: [-3.5, 8.6, -0.8], radius: 2.5, lanternCount: 2 },
    { center: [3.6, 8.8, -0.8], radius: 2.5, lanternCount: 2 },
    { center: [0.3, 8.5, 1.4], radius: 2.1, lanternCount: 2 },
    { center: [-5.6, 6.7, 0], radius: 1.8, lanternCount: 4 },
    { center: [5.6, 6.9, 0], radius: 1.8, lanternCount: 4 },
    { center: [-2.7, 6.6, 1.6], radius: 1.6, lanternCount: 3 },
    { center: [3, 6.4, 1.6], radius: 1.5, lanternCount: 3 },
];

const FORK_HEIGHT = 2.6;

/** A branch from the fork to its bough, as shares of the horizontal and vertical distance. */
const BRANCH_CURVE = [
    { reach: 0, rise: 0 },
    { reach: 0.2, rise: 0.42 },
    { reach: 0.52, rise: 0.6 },
    { reach: 0.85, rise: 0.72 },
    { reach: 1, rise: 1 },
];

const LEAF_SCALE: Vector3Tuple = [1, 0.56, 0.8];
const DOME_RADIUS_RATIO = 0.72;

/** The clusters around a bough's dome. `arc` leaves out the rear, which the camera never sees. */
const CLUSTERS = { count: 6, arc: 4.2, radiusRatio: 0.38, offsetRatio: 0.72, depthRatio: 0.72 };

const ROOT_CRYSTALS = { count: 20, radii: [1.5, 2.7, 2.1] };
const LANTERNS = { minDrop: 1.3, dropRange: 1.2, radius: 0.13, spreadRatio: 1.8 };

function createTrunk(): Primitive[] {
    return createList(STRAND_COUNT, (index) => ({
        shape: 'tube',
        path: STRAND_PATH.map(({ radius, y, twist }) =>
            getCirclePoint((index / STRAND_COUNT) * FULL_TURN + twist, radius, y),
        ),
        radius: 0.56,
        endRadius: 0.22,
        sides: 5,
        paint: 'ancientBark',
        tones: index % 2 === 0 ? [0, 0.85] : [0.2, 1],
    }));
}

/** The crystals also keep other trees from growing in front of the roots. */
function createRootCrystals(): Primitive[] {
    return createList(ROOT_CRYSTALS.count, (index) => {
        const angle = (index / (ROOT_CRYSTALS.count - 1) - 0.5) * Math.PI;
        const radius = ROOT_CRYSTALS.radii[index % ROOT_CRYSTALS.radii.length];
        return {
            shape: 'crystal',
            radius: 0.1,
            height: radius / 5,
            at: getCirclePoint(angle, radius, -0.1),
            paint: 'mintCrystal',
        };
    });
}

function createBranch({ center: [x, y, z] }: Bough): Primitive {
    return {
        shape: 'tube',
        path: BRANCH_CURVE.map(({ reach, rise }) => [
            x * reach,
            FORK_HEIGHT + (y - FORK_HEIGHT) * rise,
            z * reach,
        ]),
        radius: 0.55,
        endRadius: 0.12,
        sides: 5,
        paint: 'ancientBark',
        tones: [0.4, 1],
    };
}

function createLeaves({ radius }: Bough, random: RandomGenerator): Primitive[] {
    const dome: Primitive = {
        shape: 'sphere',
        radius: radius * DOME_RADIUS_RATIO,
        roughness: 0.07,
        isRound: true,
        scale: LEAF_SCALE,
        at: [0, radius * 0.12, 0],
        paint: 'enchantedLeaf',
        tones: [0, 1],
    };
    const clusters = createList(CLUSTERS.count, (index): Primitive => {
        const angle = (index / (CLUSTERS.count - 1) - 0.5) * CLUSTERS.arc + getJitter(random, 0.2);
        const [x, y, z] = getCirclePoint(
            angle,
            radius * CLUSTERS.offsetRatio,
            getJitter(random, 0.15),
        );
        return {
            ...dome,
            radius: radius * CLUSTERS.radiusRatio * (1 + getJitter(random, 0.2)),
            at: [x, y, z * CLUSTERS.depthRatio],
            tones: [0, 0.66],
        };
    });
    return [dome, ...clusters];
}

function createLanterns({ radius, lanternCount }: Bough, random: RandomGenerator): Primitive[] {
    return createList(lanternCount, (index): Primitive[] => {
        const x = ((index + 0.5) / lanternCount - 0.5) * radius * LANTERNS.spreadRatio;
        const at: Vector3Tuple = [x, -LANTERNS.minDrop - random() * LANTERNS.dropRange, 0];
        return [
            { shape: 'beam', from: [x, 0, 0], to: at, radius: 0.022, paint: 'enchantedLeaf' },
            {
                shape: 'octahedron',
                radius: LANTERNS.radius,
                scale: [1, 1.4, 1],
                at,
                paint: 'lantern',
            },
        ];
    }).flat();
}

export function createGiantTree(): Primitive[] {
    const random = createRandomGenerator(TREE_SEED);
    return [
        ...createTrunk(),
        ...createRootCrystals(),
        ...BOUGHS.map(createBranch),
        ...BOUGHS.flatMap((bough) =>
            translateModel(
                [...createLeaves(bough, random), ...createLanterns(bough, random)],
                bough.center,
            ),
        ),
    ];
}
