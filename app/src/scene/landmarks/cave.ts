import { createList } from '../geometry/math';
import type { Model, Primitive } from '../geometry/primitives';

const ARCH = { stoneCount: 7, halfWidth: 0.31, height: 0.62 };

const CRYSTAL_ARCH: Model = [
    ...createList(ARCH.stoneCount, (index): Primitive => {
        const angle = (index / (ARCH.stoneCount - 1)) * Math.PI;
        return {
            shape: 'sphere',
            radius: 0.16,
            roughness: 0.16,
            at: [
                Math.cos(angle) * ARCH.halfWidth,
                0.1 + Math.sin(angle) ** 1.3 * ARCH.height,
                -0.08,
            ],
            paint: 'wall',
        };
    }),
    { shape: 'arch', width: 0.5, height: 0.68, at: [0, 0, -0.1], paint: 'caveLight' },
    {
        shape: 'crystal',
        radius: 0.09,
        height: 0.48,
        at: [0.02, 0, 0.16],
        rotation: [0, 0, -6],
        paint: 'ruby',
    },
    {
        shape: 'crystal',
        radius: 0.065,
        height: 0.32,
        at: [-0.08, 0, 0.2],
        rotation: [8, 0, 30],
        paint: 'ruby',
    },
];

const GEODE: Model = [
    { shape: 'cylinder', radius: 0.36, topRadius: 0.29, height: 0.13, sides: 7, paint: 'stone' },
    { shape: 'crystal', radius: 0.14, height: 0.85, at: [0, 0.08, -0.03], paint: 'ruby' },
    {
        shape: 'crystal',
        radius: 0.1,
        height: 0.56,
        at: [-0.1, 0.08, 0],
        rotation: [0, 0, 30],
        paint: 'ruby',
    },
    {
        shape: 'crystal',
        radius: 0.1,
        height: 0.5,
        at: [0.1, 0.08, 0.04],
        rotation: [10, 0, -34],
        paint: 'ruby',
    },
    {
        shape: 'crystal',
        radius: 0.06,
        height: 0.28,
        at: [-0.02, 0.08, 0.14],
        rotation: [30, 0, 8],
        paint: 'mintCrystal',
    },
];

const MINE: Model = [
    {
        shape: 'sphere',
        radius: 0.4,
        roughness: 0.1,
        scale: [1, 1.15, 0.75],
        at: [0, 0.22, -0.16],
        paint: 'stone',
    },
    { shape: 'box', size: [0.42, 0.42, 0.26], at: [-0.04, 0, 0.08], paint: 'wood' },
    { shape: 'arch', width: 0.26, height: 0.37, at: [-0.04, 0, 0.22], paint: 'window' },
    { shape: 'box', size: [0.56, 0.1, 0.36], at: [-0.04, 0.42, 0.08], paint: 'raspberry' },
    ...[-0.11, 0.03].map((x): Primitive => ({
        shape: 'box',
        size: [0.025, 0.02, 0.24],
        at: [x, 0, 0.33],
        paint: 'slate',
    })),
    {
        shape: 'cylinder',
        radius: 0.1,
        topRadius: 0.14,
        height: 0.15,
        sides: 4,
        at: [0.29, 0.02, 0.26],
        paint: 'raspberry',
    },
    { shape: 'sphere', radius: 0.09, at: [0.29, 0.19, 0.26], paint: 'gold' },
];

const SHELL = { segmentCount: 14, angleStep: 0.72, outerRadius: 0.33, shrinkRate: 0.87 };

const AMMONITE: Model = [
    { shape: 'cylinder', radius: 0.32, topRadius: 0.26, height: 0.14, paint: 'raspberry' },
    {
        shape: 'tube',
        path: createList(SHELL.segmentCount, (index) => {
            const stepsFromOpening = SHELL.segmentCount - 1 - index;
            const radius = SHELL.outerRadius * SHELL.shrinkRate ** stepsFromOpening;
            const angle = stepsFromOpening * SHELL.angleStep - 0.5;
            return [-Math.sin(angle) * radius, -Math.cos(angle) * radius, 0];
        }),
        radius: 0.03,
        endRadius: 0.14,
        sides: 4,
        at: [0, 0.52, 0],
        paint: 'wall',
    },
    {
        shape: 'cone',
        radius: 0.2,
        height: 0.02,
        at: [-0.02, 0.5, 0],
        rotation: [90, 0, 0],
        paint: 'raspberry',
    },
];

export const CAVE_LANDMARKS = {
    crystalArch: { model: CRYSTAL_ARCH },
    geode: { model: GEODE },
    mine: { model: MINE },
    ammonite: { model: AMMONITE },
};
