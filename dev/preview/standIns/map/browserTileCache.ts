import { FakeTileCache } from '../../../fakes/FakeTileCache';
import { drawTerrainTile } from './drawTerrainTile';
import { TERRAIN_PALETTES } from './palettes';

const REQUEST_TIMEOUT_MS = 4000;
const JPEG_QUALITY = 0.92;

function canLoadImage(url: string): Promise<boolean> {
    return new Promise((resolve) => {
        const image = new Image();
        image.onload = () => resolve(true);
        image.onerror = () => resolve(false);
        image.src = url;
        setTimeout(() => resolve(false), REQUEST_TIMEOUT_MS);
    });
}

function generateTile(path: string): string {
    const [directoryName, ...indexes] = path.split('/');
    const [z, x, y] = indexes.map(Number);
    const [layerId] = directoryName.split('-');
    const kind = layerId === 'outdoor' || layerId === 'aerial' ? layerId : 'national';
    return drawTerrainTile({ z, x, y }, TERRAIN_PALETTES[kind]).toDataURL(
        'image/jpeg',
        JPEG_QUALITY,
    );
}

/** Holds the real tiles, or generated terrain where the source is unreachable, until a reload. */
export const browserTileCache = new FakeTileCache(async (path, url) =>
    (await canLoadImage(url)) ? url : generateTile(path),
);
