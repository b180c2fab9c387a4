import { FULL_TURN, createList, getCirclePoint } from '../geometry/math';
import { translateModel, type Model, type Primitive } from '../geometry/primitives';
import { createDoor, createHouse, createSideWindows, createWindow } from './parts';

const CABIN: Model = [
    ...createHouse({
        width: 0.54,
        depth: 0.54,
        wallHeight: 0.36,
        roofHeight: 0.3,
        wallPaint: 'wood',
    }),
    ...[0.1, 0.24].map((y): Primitive => ({
        shape: 'box',
        size: [0.6, 0.03, 0.55],
        at: [0, y, 0],
        paint: 'darkWood',
    })),
    { shape: 'box', size: [0.1, 0.32, 0.1], at: [0.15, 0.46, -0.1], paint: 'stone' },
    { shape: 'sphere', radius: 0.06, at: [0.17, 0.88, -0.1], paint: 'cloud' },
    createDoor([0, 0, 0.28]),
    createWindow([0, 0.37, 0.27]),
    ...createSideWindows([0.3, 0.12, 0]),
];

const CAMPFIRE: Model = [
    { shape: 'cone', radius: 0.11, height: 0.07, paint: 'darkWood' },
    {
        shape: 'lathe',
        profile: [
            [0.03, 0.03],
            [0.07, 0.1],
            [0, 0.27],
        ],
        sides: 5,
        paint: 'flame',
    },
];

const TENT_BODY: Model = [
    { shape: 'gable', size: [0.62, 0.54, 0.54], paint: 'gold' },
    { shape: 'roof', size: [0.68, 0.57, 0.6], paint: 'raspberry' },
    {
        shape: 'panel',
        outline: [
            [-0.13, 0],
            [0.13, 0],
            [0, 0.42],
        ],
        at: [0, 0, 0.28],
        paint: 'window',
    },
    { shape: 'beam', from: [-0.33, 0, 0.31], to: [0.07, 0.72, 0.31], radius: 0.02, paint: 'wall' },
    { shape: 'beam', from: [0.33, 0, 0.31], to: [-0.07, 0.72, 0.31], radius: 0.02, paint: 'wall' },
];

const TENT: Model = [
    ...translateModel(TENT_BODY, [-0.05, 0, -0.06]),
    ...translateModel(CAMPFIRE, [0.3, 0, 0.34]),
];

const MUSHROOM_DOT_COUNT = 8;

const MUSHROOM: Model = [
    { shape: 'cylinder', radius: 0.22, topRadius: 0.17, height: 0.44, sides: 8, paint: 'wall' },
    {
        shape: 'lathe',
        profile: [
            [0.36, 0.38],
            [0.43, 0.44],
            [0.37, 0.64],
            [0.2, 0.79],
            [0, 0.83],
        ],
        sides: 8,
        paint: 'raspberry',
    },
    ...createList(MUSHROOM_DOT_COUNT, (index): Primitive => {
        const turn = index / MUSHROOM_DOT_COUNT;
        const { radius, y, tilt } =
            index % 2 === 0
                ? { radius: 0.375, y: 0.54, tilt: 74 }
                : { radius: 0.268, y: 0.72, tilt: 44 };
        return {
            shape: 'cone',
            radius: 0.065,
            height: 0.02,
            at: getCirclePoint(turn * FULL_TURN, radius, y),
            rotation: [tilt, turn * 360, 0],
            paint: 'wall',
        };
    }),
    createDoor([0, 0, 0.2]),
];

const LOOKOUT: Model = [
    ...createList(4, (index): Primitive => {
        const angle = ((index + 0.5) / 4) * FULL_TURN;
        return {
            shape: 'beam',
            from: getCirclePoint(angle, 0.34, 0),
            to: getCirclePoint(angle, 0.2, 0.6),
            radius: 0.035,
            paint: 'darkWood',
        };
    }),
    {
        shape: 'beam',
        from: [-0.22, 0.08, 0.23],
        to: [0.15, 0.52, 0.16],
        radius: 0.022,
        paint: 'wood',
    },
    {
        shape: 'beam',
        from: [0.22, 0.08, 0.23],
        to: [-0.15, 0.52, 0.16],
        radius: 0.022,
        paint: 'wood',
    },
    { shape: 'box', size: [0.46, 0.15, 0.46], at: [0, 0.55, 0], paint: 'wood' },
    { shape: 'box', size: [0.32, 0.26, 0.32], at: [0, 0.7, 0], paint: 'wall' },
    { shape: 'cone', radius: 0.36, height: 0.26, sides: 4, at: [0, 0.95, 0], paint: 'raspberry' },
    createWindow([0, 0.73, 0.16]),
    ...createSideWindows([0.16, 0.73, 0]),
];

const TREEHOUSE: Model = [
    { shape: 'cylinder', radius: 0.14, topRadius: 0.08, height: 0.42, sides: 5, paint: 'bark' },
    { shape: 'sphere', radius: 0.32, roughness: 0.1, at: [0.14, 0.92, -0.24], paint: 'lightLeaf' },
    { shape: 'sphere', radius: 0.23, roughness: 0.1, at: [-0.24, 0.76, -0.2], paint: 'leaf' },
    { shape: 'box', size: [0.58, 0.05, 0.52], at: [0, 0.38, 0.05], paint: 'wood' },
    ...translateModel(
        createHouse({ width: 0.36, depth: 0.32, wallHeight: 0.26, roofHeight: 0.2 }),
        [0, 0.43, 0.06],
    ),
    createDoor([0, 0.43, 0.22]),
    ...[-0.07, 0.07].map((x): Primitive => ({
        shape: 'beam',
        from: [x, 0, 0.42],
        to: [x, 0.42, 0.31],
        radius: 0.02,
        paint: 'wood',
    })),
];

export const FOREST_LANDMARKS = {
    cabin: { model: CABIN },
    tent: { model: TENT },
    mushroom: { model: MUSHROOM },
    lookout: { model: LOOKOUT },
    treehouse: { model: TREEHOUSE },
};
