import { Mesh, Raycaster, Vector3 } from 'three';

import { createWorldSpots } from '../../../dev/demo/worldSpots';
import { buildWorldState, createWorldScene, getFrameCost } from '../../../dev/testing/worldScenes';
import { FAMILIES } from '../domain/catalog';
import { WORLD_TIERS } from '../domain/types';
import { populateTerrain } from './population';
import { buildTerrain } from './terrain/terrain';
import type { WorldScene, WorldState } from './WorldScene';

function getMesh(world: WorldScene, name: string) {
    return world.scene.getObjectByName(name) as Mesh;
}

function getLandmarks({ tier, slots }: WorldState) {
    return populateTerrain(buildTerrain(tier, null), slots).landmarks;
}

function listNonFiniteAttributes(world: WorldScene) {
    const names: string[] = [];
    world.scene.traverse((object) => {
        const attributes = object instanceof Mesh ? (object as Mesh).geometry.attributes : {};
        names.push(
            ...Object.keys(attributes).filter(
                (name) => !attributes[name].array.every(Number.isFinite),
            ),
        );
    });
    return names;
}

describe('geometry', () => {
    test('tier 6 with 200 spots fits the frame budget', () => {
        const cost = getFrameCost(
            createWorldScene(buildWorldState(6, createWorldSpots(200))).scene,
        );

        expect(cost.drawCallCount).toBeLessThanOrEqual(60);
        expect(cost.triangleCount).toBeLessThanOrEqual(150_000);
    });

    test.each(WORLD_TIERS)('tier %i with every activity has only finite vertices', (tier) => {
        expect(
            listNonFiniteAttributes(createWorldScene(buildWorldState(tier, createWorldSpots(90)))),
        ).toEqual([]);
    });

    test.each(FAMILIES)('the $id islet has only finite vertices', ({ id }) => {
        expect(
            listNonFiniteAttributes(createWorldScene(buildWorldState(1, createWorldSpots(1, id)))),
        ).toEqual([]);
    });

    test.each(WORLD_TIERS)('the terrain of a full tier %i hides no landmark on it', (tier) => {
        const state = buildWorldState(tier, createWorldSpots(300));
        const world = createWorldScene(state);
        const { position } = world.rig.camera;

        const hidden = getLandmarks(state).filter(({ center, slot }) => {
            const offset = new Vector3().subVectors(center, position);
            const ray = new Raycaster(position, offset.clone().normalize(), 0, offset.length());
            return (
                slot.surface !== 'rock' && ray.intersectObject(getMesh(world, 'ground')).length > 0
            );
        });

        expect(hidden.map(({ slot }) => slot)).toEqual([]);
    });

    test.each([
        [1, 30],
        [6, 1000],
    ] as const)('tier %i shows all of %i landmarks within the frame', (tier, spotCount) => {
        const state = buildWorldState(tier, createWorldSpots(spotCount));
        const { rig } = createWorldScene(state);

        const points = getLandmarks(state).map(({ center }) => rig.projectPoint(center));

        expect(points.filter(({ x, y }) => x > 0 && x < 390 && y > 130 && y < 644)).toHaveLength(
            spotCount,
        );
    });
});

describe('updates', () => {
    const state = buildWorldState(3, createWorldSpots(5));
    const stateWithNewSpot = buildWorldState(3, createWorldSpots(6));

    test.each([
        ['a new spot', stateWithNewSpot],
        ['a new season', { ...state, season: 'spring' as const }],
    ])('%s rebuilds no terrain', (_change, nextState) => {
        const world = createWorldScene(state);
        const { geometry } = getMesh(world, 'ground');

        world.setState(nextState);

        expect(getMesh(world, 'ground').geometry.id).toBe(geometry.id);
    });

    test('a change of light rebuilds no landmark', () => {
        const world = createWorldScene(state);
        const { geometry } = getMesh(world, 'landmarks');

        world.setState({ ...state, daylight: { from: 'dawn', to: 'day', fraction: 1 } });

        expect(getMesh(world, 'landmarks').geometry.id).toBe(geometry.id);
    });

    test('the landmarks of the first state do not grow in', () => {
        expect(createWorldScene(state).isInTransition()).toBe(false);
    });

    test('a new landmark grows from nothing to full size', () => {
        const world = createWorldScene(state);
        world.setState(stateWithNewSpot);
        const initialGrowth = world.uniforms.growth.value;

        world.advanceTime(1.3);

        expect([initialGrowth, world.uniforms.growth.value]).toEqual([0, 1]);
    });

    test('finishing transitions shows a new landmark without advancing idle motion', () => {
        const world = createWorldScene(state);
        world.setState(stateWithNewSpot);

        world.finishTransitions();

        expect([world.uniforms.growth.value, world.uniforms.time.value]).toEqual([1, 0]);
    });
});

describe('findLandmark', () => {
    test.each([
        [21, 'spot-1'],
        [23, undefined],
    ])('a tap %i points from the only landmark finds %s', (distance, expectedSpotId) => {
        const state = buildWorldState(6, createWorldSpots(1));
        const world = createWorldScene(state);
        const { x, y } = world.rig.projectPoint(getLandmarks(state)[0].center);

        expect(world.findLandmark({ x: x + distance, y })?.spotId).toBe(expectedSpotId);
    });

    test('each of 200 landmarks can be tapped in an orbited, zoomed view', () => {
        const state = buildWorldState(6, createWorldSpots(200));
        const world = createWorldScene(state);
        world.rig.orbitBy({ x: 80, y: 20 });
        world.rig.zoomBy(2, { x: 100, y: 400 });

        const foundIds = getLandmarks(state).map(
            ({ center }) => world.findLandmark(world.rig.projectPoint(center))?.spotId,
        );

        expect(foundIds).toEqual(state.slots.map(({ spotId }) => spotId));
    });
});
