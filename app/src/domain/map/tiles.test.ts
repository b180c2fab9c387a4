import { getLayer } from '../../../../dev/testing/mapFixtures';
import { getParentTile, getVisibleTiles } from './tiles';

const outdoorLayer = getLayer('outdoor');
const SIZE = { width: 100, height: 60 };

test('a view on a tile corner shows the four tiles around it', () => {
    expect(getVisibleTiles(outdoorLayer, { lat: 0, lon: 0, zoom: 3 }, SIZE)).toEqual([
        { z: 3, x: 3, y: 3, left: -206, top: -226, size: 256 },
        { z: 3, x: 4, y: 3, left: 50, top: -226, size: 256 },
        { z: 3, x: 3, y: 4, left: -206, top: 30, size: 256 },
        { z: 3, x: 4, y: 4, left: 50, top: 30, size: 256 },
    ]);
});

test('a view inside one tile needs no other tile', () => {
    expect(getVisibleTiles(outdoorLayer, { lat: 20, lon: 20, zoom: 3 }, SIZE)).toHaveLength(1);
});

test('columns wrap at the antimeridian', () => {
    const tiles = getVisibleTiles(outdoorLayer, { lat: -16.8, lon: 180, zoom: 3 }, SIZE);
    expect(tiles.map(({ x }) => x)).toEqual([7, 0]);
});

test('no row beyond the pole is requested', () => {
    const tiles = getVisibleTiles(outdoorLayer, { lat: 90, lon: 20, zoom: 3 }, SIZE);
    expect(tiles.map(({ y }) => y)).toEqual([0]);
});

test('tiles are enlarged above the native zoom', () => {
    const [tile] = getVisibleTiles(getLayer('au-ga'), { lat: -25.34, lon: 131.04, zoom: 14 }, SIZE);
    expect(tile).toMatchObject({ z: 12, size: 1024 });
});

test('the parent tile lines up with its child', () => {
    expect(getParentTile({ z: 3, x: 5, y: 2, left: 10, top: 20, size: 256 })).toEqual({
        z: 2,
        x: 2,
        y: 1,
        left: -246,
        top: 20,
        size: 512,
    });
});
