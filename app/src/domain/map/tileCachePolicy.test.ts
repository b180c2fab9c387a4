import { getLayer } from '../../../../dev/testing/mapFixtures';
import { getLayerDirectoryName, getTilePath, selectTilesToEvict } from './tileCachePolicy';

const TILES = [2, 3, 1].map((modifiedAt) => ({ modifiedAt, byteCount: 100 }));

test('a tile path is the layer directory followed by z, x and y', () => {
    expect(getTilePath(getLayer('aerial'), { z: 3, x: 4, y: 5 })).toMatch(/^aerial-\w+\/3\/4\/5$/);
});

test('a layer with a replaced URL has another directory', () => {
    const layer = getLayer('outdoor');
    const replacedLayer = { ...layer, urlTemplate: 'https://tiles.example.com/{z}/{x}/{y}' };
    expect(getLayerDirectoryName(replacedLayer)).not.toBe(getLayerDirectoryName(layer));
});

test('nothing is evicted at exactly the limit', () => {
    expect(selectTilesToEvict(TILES, 300)).toEqual([]);
});

test('the oldest tiles are evicted above the limit', () => {
    expect(selectTilesToEvict(TILES, 199).map(({ modifiedAt }) => modifiedAt)).toEqual([2, 1]);
});
