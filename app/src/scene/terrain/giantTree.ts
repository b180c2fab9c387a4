import type { Vector3Tuple } from 'three';

import { createRandomGenerator } from '../../domain/random';
import { FULL_TURN, createList, getCirclePoint, getJitter } from '../geometry/math';
import type { Primitive } from '../geometry/primitives';

export const GIANT_TREE_HEIGHT = 9.6;

const TREE_SEED = 11;
const STRAND_COUNT = 7;

/** One strand from root to branch tip: its distance from the axis, height and twist in radians. */
const STRAND_PATH = [
    { radius: 2.9, y: -0.3, twist: -0.35 },
    { radius: 1.6, y: 0.25, twist: -0.1 },
    { radius: 0.9, y: 1.2, twist: 0.25 },
    { radius: 0.62, y: 2.5, twist: 0.8 },
    { radius: 0.7, y: 3.8, twist: 1.35 },
    { radius: 1.5, y: 5, twist: 1.75 },
    { radius: 3, y: 5.8, twist: 1.95 },
    { radius: 4.3, y: 6.5, twist: 2 },
];

/** The crown is a dome of leaf clusters in rings, darker toward its lower edge. */
const CROWN_RINGS: {
    count: number;
    radius: number;
    y: number;
    clusterRadius: number;
    tones: [number, number];
}[] = [
    { count: 14, radius: 5.2, y: 6.2, clusterRadius: 1.3, tones: [0, 0.66] },
    { count: 10, radius: 3.8, y: 7.2, clusterRadius: 1.55, tones: [0.1, 0.82] },
    { count: 6, radius: 2, y: 8.1, clusterRadius: 1.6, tones: [0.22, 0.95] },
    { count: 1, radius: 0, y: 8.7, clusterRadius: 1.6, tones: [0.35, 1] },
];
/** The crown is shallower than it is wide, so that it leaves the trunk in view. */
const CROWN_DEPTH_RATIO = 0.52;

const LANTERNS = {
    count: 22,
    ringRadius: 5.1,
    topY: 5.8,
    minDrop: 0.6,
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
            return y > 4 ? getCrownPoint(angle, radius, y) : getCirclePoint(angle, radius, y);
        }),
        radius: 0.52,
        endRadius: 0.2,
        sides: 5,
        paint: 'ancientBark',
    }));
}

export function createGiantTree(): Primitive[] {
    const random = createRandomGenerator(TREE_SEED);
    const crown = CROWN_RINGS.flatMap(({ count, radius, y, clusterRadius, tones }) =>
        createList(count, (index): Primitive => ({
            shape: 'sphere',
            radius: clusterRadius * (1 + getJitter(random, 0.18)),
            roughness: 0.08,
            isRound: true,
            scale: [1, 0.62, 0.9],
            at: getCrownPoint(
                ((index + getJitter(random, 0.25)) / count) * FULL_TURN,
                radius,
                y + getJitter(random, 0.3),
            ),
            paint: 'enchantedLeaf',
            tones,
        })),
    );
    const lanterns = createList(LANTERNS.count, (index): Primitive[] => {
        const angle = (index / LANTERNS.count) * FULL_TURN;
        const radius = LANTERNS.ringRadius + getJitter(random, 0.8);
        const from = getCrownPoint(angle, radius, LANTERNS.topY);
        const to = getCrownPoint(
            angle,
            radius,
            LANTERNS.topY - LANTERNS.minDrop - random() * LANTERNS.dropRange,
        );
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
    });
    return [...createTrunk(), ...crown, ...lanterns.flat()];
}
