import { createList, getCirclePoint } from '../geometry/math';
import { scaleModel, translateModel, type Model, type Primitive } from '../geometry/primitives';

export const HANGING_CRYSTALS: Model = [
    {
        shape: 'crystal',
        radius: 0.3,
        height: 2,
        rotation: [160, 0, 0],
        paint: 'mintCrystal',
        tones: [1, 0],
    },
    {
        shape: 'crystal',
        radius: 0.22,
        height: 1.4,
        rotation: [150, 0, 28],
        paint: 'violetCrystal',
        tones: [1, 0],
    },
    {
        shape: 'crystal',
        radius: 0.2,
        height: 1.2,
        rotation: [150, 0, -32],
        paint: 'mintCrystal',
        tones: [1, 0],
    },
];

export const TREE_ISLET: Model = [
    {
        shape: 'lathe',
        profile: [
            [0, -1.9],
            [0.55, -0.9],
            [0.95, -0.15],
        ],
        sides: 7,
        paint: 'underside',
        tones: [0.05, 0.6],
    },
    {
        shape: 'lathe',
        profile: [
            [1.05, -0.18],
            [1, 0],
        ],
        sides: 7,
        paint: 'enchantedMoss',
    },
    { shape: 'cone', radius: 0.14, height: 1.5, sides: 5, paint: 'ancientBark' },
    {
        shape: 'sphere',
        radius: 0.72,
        roughness: 0.1,
        scale: [1, 0.65, 1],
        at: [0, 1.25, 0],
        paint: 'violetLeaf',
        tones: [0.2, 0.8],
    },
    {
        shape: 'sphere',
        radius: 0.46,
        roughness: 0.1,
        scale: [1, 0.75, 1],
        at: [0.1, 1.7, 0],
        paint: 'violetLeaf',
        tones: [0.5, 1],
    },
    { shape: 'octahedron', radius: 0.12, at: [0.45, 0.65, 0.3], paint: 'lantern' },
];

const CAP_DOTS = { count: 6, angleStep: 0.8, radius: 0.075 };

const TOADSTOOL: Model = [
    {
        shape: 'cylinder',
        radius: 0.2,
        topRadius: 0.11,
        height: 2.1,
        paint: 'mintCrystal',
        tones: [0.2, 1],
    },
    {
        shape: 'lathe',
        profile: [
            [0, 2],
            [0.92, 1.9],
            [0.84, 2.16],
            [0.52, 2.46],
            [0, 2.58],
        ],
        sides: 10,
        paint: 'toadstoolCap',
    },
    ...createList(CAP_DOTS.count, (index): Primitive => {
        const angle = (index - (CAP_DOTS.count - 1) / 2) * CAP_DOTS.angleStep;
        return {
            shape: 'sphere',
            radius: CAP_DOTS.radius,
            scale: [1.3, 0.8, 1.3],
            at:
                index % 2 === 0
                    ? getCirclePoint(angle, 0.72, 2.24)
                    : getCirclePoint(angle, 0.4, 2.48),
            paint: 'mintCrystal',
            tones: [1, 1],
        };
    }),
];

export const GIANT_TOADSTOOLS: Model = [
    ...TOADSTOOL,
    ...translateModel(scaleModel(TOADSTOOL, 0.55), [0.6, 0, 0.5]),
];
