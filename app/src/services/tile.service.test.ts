import { FakeTileCache } from '../../../dev/fakes/FakeTileCache';
import { getLayer } from '../../../dev/testing/mapFixtures';
import { loadTileImage, loadTileImages } from './tile.service';

const layer = getLayer('outdoor');
const ONLINE = true;
const OFFLINE = false;

function buildTile(z: number, x: number, y: number) {
    return { z, x, y, left: 0, top: 0, size: 256 };
}

test('downloads a tile once', async () => {
    const cache = new FakeTileCache();
    await loadTileImage(cache, layer, buildTile(5, 16, 11), ONLINE);
    await loadTileImage(cache, layer, buildTile(5, 16, 11), ONLINE);
    expect(cache.requestedUrls).toEqual(['https://tile.opentopomap.org/5/16/11.png']);
});

test('requests nothing offline', async () => {
    const cache = new FakeTileCache();
    await loadTileImage(cache, layer, buildTile(5, 16, 11), OFFLINE);
    expect(cache.requestedUrls).toEqual([]);
});

test('does not use the cached tile of another layer', async () => {
    const cache = new FakeTileCache();
    await loadTileImage(cache, getLayer('aerial'), buildTile(5, 16, 11), ONLINE);
    expect(await loadTileImage(cache, layer, buildTile(5, 16, 11), OFFLINE)).toBeNull();
});

test('enlarges a cached tile from three zoom levels lower when offline', async () => {
    const cache = new FakeTileCache();
    await loadTileImage(cache, layer, buildTile(2, 2, 1), ONLINE);
    expect(await loadTileImage(cache, layer, buildTile(5, 16, 11), OFFLINE)).toMatchObject({
        z: 2,
        left: 0,
        top: -768,
        size: 2048,
    });
});

test('omits a tile whose download fails', async () => {
    const cache = new FakeTileCache(() => Promise.reject(new Error('HTTP 404')));
    expect(await loadTileImages(cache, layer, [buildTile(5, 16, 11)], ONLINE)).toEqual([]);
});

test('returns a shared ancestor once, below the sharp tiles', async () => {
    const cache = new FakeTileCache();
    await loadTileImages(cache, layer, [buildTile(4, 8, 5), buildTile(5, 16, 10)], ONLINE);
    const images = await loadTileImages(
        cache,
        layer,
        [buildTile(5, 16, 10), buildTile(5, 17, 10), buildTile(5, 16, 11)],
        OFFLINE,
    );
    expect(images.map(({ z }) => z)).toEqual([4, 5]);
});
