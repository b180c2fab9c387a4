import { RADIANS_PER_DEGREE } from '../../domain/geo';
import type { PaintName } from '../appearance/paints';
import { createList } from '../geometry/math';
import type { Model, Primitive } from '../geometry/primitives';
import { createDoor, createPerson, createWindow } from './parts';

function createBalloon(stripePaint: PaintName): Model {
    return [
        {
            shape: 'lathe',
            profile: [
                [0.08, 0.28],
                [0.32, 0.58],
                [0.43, 0.86],
                [0.39, 1.08],
                [0.22, 1.24],
                [0, 1.29],
            ],
            sides: 12,
            paint: 'raspberry',
            stripePaint,
        },
        { shape: 'cylinder', radius: 0.09, topRadius: 0.11, height: 0.12, sides: 4, paint: 'wood' },
        ...[-0.065, 0.065].map((x): Primitive => ({
            shape: 'beam',
            from: [x, 0.1, 0],
            to: [x, 0.3, 0],
            radius: 0.012,
            paint: 'darkWood',
        })),
        { shape: 'octahedron', radius: 0.045, at: [0, 0.22, 0], paint: 'flame' },
    ];
}

const WING = { radius: 0.62, centerHeight: 0.3, segmentDegrees: 21 };
const WING_PAINTS: PaintName[] = ['raspberry', 'wall', 'gold', 'wall', 'raspberry'];

const PARAGLIDER: Model = [
    ...WING_PAINTS.map((paint, index): Primitive => {
        const degrees = (index - 2) * WING.segmentDegrees;
        const angle = degrees * RADIANS_PER_DEGREE;
        return {
            shape: 'box',
            size: [0.245, 0.04, 0.38],
            at: [
                Math.sin(angle) * WING.radius,
                WING.centerHeight + Math.cos(angle) * WING.radius * 0.87,
                Math.cos(angle) * WING.radius * 0.5 - 0.25,
            ],
            rotation: [30, 0, -degrees],
            paint,
        };
    }),
    ...[-0.46, -0.18, 0.18, 0.46].map((x): Primitive => ({
        shape: 'beam',
        from: [0, 0.14, 0],
        to: [x, 0.86 - Math.abs(x) * 0.5, 0],
        radius: 0.008,
        paint: 'darkWood',
    })),
    ...createPerson([0, 0, 0], 'slate'),
];

const AIRSHIP: Model = [
    {
        shape: 'lathe',
        profile: [
            [0, -0.56],
            [0.17, -0.38],
            [0.26, -0.14],
            [0.27, 0.12],
            [0.19, 0.38],
            [0, 0.52],
        ],
        sides: 8,
        at: [0, 0.42, 0],
        rotation: [0, 0, -90],
        paint: 'raspberry',
        bandPaint: 'wall',
    },
    {
        shape: 'panel',
        outline: [
            [-0.62, 0.68],
            [-0.56, 0.42],
            [-0.34, 0.5],
        ],
        paint: 'gold',
    },
    {
        shape: 'panel',
        outline: [
            [-0.62, 0.16],
            [-0.34, 0.34],
            [-0.56, 0.42],
        ],
        paint: 'gold',
    },
    { shape: 'box', size: [0.34, 0.18, 0.16], paint: 'wood' },
    createWindow([-0.08, 0.02, 0.08]),
    createWindow([0.08, 0.02, 0.08]),
];

const DOME_RING_COUNT = 3;

const OBSERVATORY: Model = [
    { shape: 'cylinder', radius: 0.33, height: 0.38, sides: 8, paint: 'wall' },
    {
        shape: 'lathe',
        profile: [
            ...createList(DOME_RING_COUNT, (ring): [number, number] => [
                Math.cos((ring * Math.PI) / 6),
                Math.sin((ring * Math.PI) / 6),
            ]),
            [0, 1],
        ],
        sides: 8,
        scale: [0.37, 0.37, 0.37],
        at: [0, 0.38, 0],
        paint: 'raspberry',
    },
    {
        shape: 'cylinder',
        radius: 0.06,
        topRadius: 0.09,
        height: 0.56,
        at: [0, 0.5, 0.04],
        rotation: [20, 0, -45],
        paint: 'gold',
    },
    createDoor([0, 0, 0.305]),
];

export const SKY_LANDMARKS = {
    balloon: { model: createBalloon('wall') },
    goldenBalloon: { model: createBalloon('gold') },
    paraglider: { model: PARAGLIDER },
    airship: { model: AIRSHIP },
    observatory: { model: OBSERVATORY },
};
