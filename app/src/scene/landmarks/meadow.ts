import { createList } from '../geometry/math';
import { translateModel, type Model, type Primitive } from '../geometry/primitives';
import { createDoor, createHouse, createWindow, type Landmark } from './parts';

const SAIL: Model = [
    { shape: 'beam', from: [0, 0, 0], to: [0, 0.58, 0], radius: 0.02, paint: 'darkWood' },
    {
        shape: 'panel',
        outline: [
            [0, 0.14],
            [0.16, 0.14],
            [0.16, 0.42],
            [0, 0.42],
        ],
        paint: 'wall',
    },
    {
        shape: 'panel',
        outline: [
            [0, 0.42],
            [0.16, 0.42],
            [0.16, 0.58],
            [0, 0.58],
        ],
        paint: 'raspberry',
    },
];

const WINDMILL: Landmark = {
    model: [
        { shape: 'cylinder', radius: 0.3, topRadius: 0.19, height: 0.7, sides: 8, paint: 'wall' },
        {
            shape: 'lathe',
            profile: [
                [0.25, 0.68],
                [0.18, 0.88],
                [0, 1.02],
            ],
            sides: 8,
            paint: 'raspberry',
        },
        { ...createDoor([0, 0, 0.277]), rotation: [-8, 0, 0] },
    ],
    rotor: {
        hub: [0, 0.76, 0.29],
        model: [45, 135, 225, 315].flatMap((degrees) =>
            SAIL.map((primitive): Primitive => ({ ...primitive, rotation: [0, 0, degrees] })),
        ),
    },
};

const BLANKET = { squaresPerSide: 4, squareSize: 0.14 };

const PICNIC: Model = [
    ...createList(BLANKET.squaresPerSide ** 2, (index): Primitive => {
        const column = index % BLANKET.squaresPerSide;
        const row = Math.floor(index / BLANKET.squaresPerSide);
        return {
            shape: 'cone',
            radius: BLANKET.squareSize * Math.SQRT1_2,
            height: 0.002,
            sides: 4,
            at: [(column - 1.5) * BLANKET.squareSize, 0.015, (row - 1.2) * BLANKET.squareSize],
            paint: (row + column) % 2 === 0 ? 'raspberry' : 'wall',
        };
    }),
    { shape: 'box', size: [0.17, 0.12, 0.12], at: [0.12, 0.02, 0.1], paint: 'gold' },
    { shape: 'beam', from: [-0.12, 0, -0.2], to: [-0.12, 0.8, -0.2], radius: 0.018, paint: 'wall' },
    {
        shape: 'lathe',
        profile: [
            [0.42, 0.64],
            [0.26, 0.78],
            [0, 0.86],
        ],
        sides: 10,
        at: [-0.12, 0, -0.2],
        paint: 'raspberry',
        stripePaint: 'wall',
    },
];

const BARN_BODY: Model = [
    ...createHouse({
        width: 0.52,
        depth: 0.54,
        wallHeight: 0.4,
        roofHeight: 0.26,
        wallPaint: 'raspberry',
        roofPaint: 'slate',
    }),
    {
        shape: 'beam',
        from: [-0.14, 0.02, 0.28],
        to: [0.14, 0.3, 0.28],
        radius: 0.02,
        paint: 'wall',
    },
    {
        shape: 'beam',
        from: [0.14, 0.02, 0.28],
        to: [-0.14, 0.3, 0.28],
        radius: 0.02,
        paint: 'wall',
    },
    {
        shape: 'beam',
        from: [-0.17, 0.32, 0.28],
        to: [0.17, 0.32, 0.28],
        radius: 0.02,
        paint: 'wall',
    },
    createWindow([0, 0.39, 0.27]),
];

const BARN: Model = [
    ...translateModel(BARN_BODY, [-0.08, 0, -0.04]),
    {
        shape: 'lathe',
        profile: [
            [0.14, 0],
            [0.15, 0.18],
            [0, 0.36],
        ],
        at: [0.33, 0, 0.2],
        paint: 'gold',
    },
];

const TULIP_STEMS = [
    { x: 0, z: -0.08, height: 0.66 },
    { x: -0.24, z: 0.08, height: 0.46 },
    { x: 0.23, z: 0.12, height: 0.38 },
];

const TULIPS: Model = [
    {
        shape: 'sphere',
        radius: 0.26,
        roughness: 0.15,
        scale: [1.1, 0.6, 1],
        at: [0, 0.04, 0],
        paint: 'shrub',
    },
    ...TULIP_STEMS.flatMap(({ x, z, height }): Primitive[] => [
        {
            shape: 'beam',
            from: [x / 3, 0, z / 3],
            to: [x, height, z],
            radius: 0.025,
            paint: 'pine',
        },
        {
            shape: 'lathe',
            profile: [
                [0, -0.03],
                [0.15, 0.08],
                [0.12, 0.28],
                [0, 0.14],
            ],
            at: [x, height, z],
            paint: 'raspberry',
            stripePaint: 'ruby',
        },
        { shape: 'octahedron', radius: 0.055, at: [x, height + 0.25, z], paint: 'lantern' },
    ]),
];

export const MEADOW_LANDMARKS = {
    windmill: WINDMILL,
    picnic: { model: PICNIC },
    barn: { model: BARN },
    tulips: { model: TULIPS },
};
