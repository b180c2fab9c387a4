import type { Vector3Tuple } from 'three';

import { createRandomGenerator, type RandomGenerator } from '../../domain/random';
import { FULL_TURN, createList, getCirclePoint, getJitter } from '../geometry/math';
import { translateModel, type Primitive } from '../geometry/primitives';

const TREE_SEED = 11;
const STRAND_COUNT = 7;
const TRUNK_HEIGHT = 5;

/** One strand from root to branch tip: its distance from the axis, height and twist in radians. */
const STRAND_PATH = [
    { radius: 3, y: -0.3, twist: -0.35 },
    { radius: 1.7, y: 0.3, twist: -0.1 },
    { radius: 0.95, y: 1.4, twist: 0.3 },
    { radius: 0.66, y: 2.9, twist: 0.95 },
    { radius: 0.75, y: 4.3, twist: 1.55 },
    { radius: 1.6, y: 5.5, twist: 1.95 },
    { radius: 3, y: 6.3, twist: 2.15 },
    { radius: 4.2, y: 7.3, twist: 2.2 },
];

/** The crown is a dome of leaf clusters in rings, darker toward its lower edge. */
const CROWN_RINGS: {
    count: number;
    radius: number;
    y: number;
    clusterRadius: number;
    tones: [number, number];
}[] = [
    { count: 15, radius: 4.9, y: 7.3, clusterRadius: 1.1, tones: [0, 0.78] },
    { count: 12, radius: 3.8, y: 8.3, clusterRadius: 1.25, tones: [0, 0.9] },
    { count: 7, radius: 2.3, y: 9.3, clusterRadius: 1.3, tones: [0.08, 1] },
    { count: 2, radius: 0.7, y: 10.1, clusterRadius: 1.3, tones: [0.2, 1] },
];
/** The crown is shallower than it is wide, so that it leaves the trunk in view. */
const CROWN_DEPTH_RATIO = 0.52;

const CLUSTER_SCALE: Vector3Tuple = [1, 0.7, 0.9];
const TUFTS = { count: 4, arc: 4, radiusRatio: 0.42, offsetRatio: 0.82 };

const ROOT_CRYSTALS = { count: 20, radii: [1.5, 2.7, 2.1] };

const LANTERNS = {
    count: 22,
    ringRadius: 4.7,
    topY: 7,
    minDrop: 0.8,
    dropRange: 1.5,
    radius: 0.15,
};

function getCrownPoint(angle: number, radius: number, y: number): Vector3Tuple {
    const [x, , z] = getCirclePoint(angle, radius, y);
    return [x, y, z * CROWN_DEPTH_RATIO];
}

function createTrunk(): Primitive[] {
    return createList(STRAND_COUNT, (index) => ({
        shape: 'tube',
        path: STRAND_PATH.map(({ radius, y, twist }) => {
            const angle = (index / STRAND_COUNT) * FULL_TURN + twist;
            return y > TRUNK_HEIGHT
                ? getCrownPoint(angle, radius, y)
                : getCirclePoint(angle, radius, y);
        }),
        radius: 0.52,
        endRadius: 0.2,
        sides: 5,
        paint: 'ancientBark',
        tones: index % 2 === 0 ? [0, 0.7] : [0.35, 1],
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
            paint: index % 2 === 0 ? 'mintCrystal' : 'violetCrystal',
        };
    });
}

/** Returns one mass of leaves with small tufts that break its outline. */
function createLeafCluster(
    radius: number,
    tones: [number, number],
    random: RandomGenerator,
): Primitive[] {
    const tufts = createList(TUFTS.count, (index): Primitive => ({
        shape: 'sphere',
        radius: radius * TUFTS.radiusRatio * (1 + getJitter(random, 0.25)),
        roughness: 0.12,
        scale: CLUSTER_SCALE,
        at: getCirclePoint(
            ((index + random()) / TUFTS.count - 0.5) * TUFTS.arc,
            radius * TUFTS.offsetRatio,
            radius * getJitter(random, 0.3),
        ),
        paint: 'enchantedLeaf',
        tones: [tones[0] + 0.2, tones[1]],
    }));
    return [
        {
            shape: 'sphere',
            radius,
            roughness: 0.1,
            isRound: true,
            scale: CLUSTER_SCALE,
            paint: 'enchantedLeaf',
            tones,
        },
        ...tufts,
    ];
}

function createCrown(random: RandomGenerator): Primitive[] {
    return CROWN_RINGS.flatMap(({ count, radius, y, clusterRadius, tones }) =>
        createList(count, (index) => {
            const angle = ((index + getJitter(random, 0.25)) / count) * FULL_TURN;
            const cluster = createLeafCluster(
                clusterRadius * (1 + getJitter(random, 0.18)),
                tones,
                random,
            );
            return translateModel(
                cluster,
                getCrownPoint(angle, radius, y + getJitter(random, 0.35)),
            );
        }).flat(),
    );
}

function createLanterns(random: RandomGenerator): Primitive[] {
    return createList(LANTERNS.count, (index): Primitive[] => {
        const angle = (index / LANTERNS.count) * FULL_TURN;
        const radius = LANTERNS.ringRadius + getJitter(random, 0.8);
        const drop = LANTERNS.minDrop + random() * LANTERNS.dropRange;
        const from = getCrownPoint(angle, radius, LANTERNS.topY);
        const to = getCrownPoint(angle, radius, LANTERNS.topY - drop);
        return [
            { shape: 'beam', from, to, radius: 0.025, paint: 'tealLeaf' },
            {
                shape: 'octahedron',
                radius: LANTERNS.radius,
                scale: [1, 1.4, 1],
                at: to,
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
        ...createCrown(random),
        ...createLanterns(random),
    ];
}
