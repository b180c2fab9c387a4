import { File, Paths } from 'expo-file-system';
import { type FileInfo, getInfoAsync } from 'expo-file-system/legacy';

import { nativeTileFiles, tileCache } from './tileCache.adapter';

jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));

const PNG_BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);
const ERROR_PAGE = '<html>429 Too Many Requests</html>';
const TILE_PATH = 'outdoor/5/16/11';
const TILE_URL = 'https://tiles.example.com/5/16/11.png';

/** Writes a file as the native map does. jest-expo provides an in-memory file system. */
function writeTile(path: string, content: string | Uint8Array = PNG_BYTES) {
    const file = new File(Paths.cache, 'tiles', path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(content);
    return file;
}

function mockDownload(content: string | Uint8Array, error?: Error) {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
        const file = new File(destination.uri);
        file.write(content);
        return error ? Promise.reject(error) : file;
    });
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));
afterEach(() => jest.restoreAllMocks());

test('gives the native map a decoded path without a scheme', () => {
    expect(nativeTileFiles.getLayerDirectoryPath('a b')).toMatch(/^\/.*\/tiles\/a b$/);
});

test('finds a tile that the native map has cached', async () => {
    const { uri } = writeTile(TILE_PATH);
    expect(await tileCache.findTile(TILE_PATH)).toBe(uri);
});

test('does not return a cached error page', async () => {
    writeTile(TILE_PATH, ERROR_PAGE);
    expect(await tileCache.findTile(TILE_PATH)).toBeNull();
});

test('downloads a tile to where the native map reads it', async () => {
    mockDownload(PNG_BYTES);
    await tileCache.downloadTile(TILE_PATH, TILE_URL);
    expect(
        new File(`file://${nativeTileFiles.getLayerDirectoryPath('outdoor')}/5/16/11`).size,
    ).toBe(4);
});

test('leaves no file after an interrupted download', async () => {
    mockDownload(PNG_BYTES, new Error('Connection reset'));
    await expect(tileCache.downloadTile(TILE_PATH, TILE_URL)).rejects.toThrow('Connection reset');
    expect(Paths.cache.list()).toEqual([]);
});

test('rejects a response that is not an image', async () => {
    mockDownload(ERROR_PAGE);
    await expect(tileCache.downloadTile(TILE_PATH, TILE_URL)).rejects.toThrow('not a PNG');
});

test.each([
    [{ exists: true, size: 8 }, 8],
    [{ exists: false }, 0],
])('the byte count of the directory %j is %d', async (info, expected) => {
    jest.mocked(getInfoAsync).mockResolvedValue(info as FileInfo);
    expect(await tileCache.getByteCount()).toBe(expected);
});

test('prunes the oldest tiles across layers', async () => {
    const files = ['outdoor/1/0/0', 'aerial/1/0/0', 'outdoor/1/0/1'].map((path) => writeTile(path));
    await tileCache.prune(8);
    expect(files.map((file) => file.exists)).toEqual([false, true, true]);
});

test('prunes an error page that replaced a validated tile', async () => {
    writeTile(TILE_PATH);
    await tileCache.prune(1000);
    const file = writeTile(TILE_PATH, ERROR_PAGE);
    await tileCache.prune(1000);
    expect(file.exists).toBe(false);
});

test('does not open a validated tile again when pruning', async () => {
    writeTile(TILE_PATH);
    await tileCache.prune(1000);
    const openFile = jest.spyOn(File.prototype, 'open');
    await tileCache.prune(1000);
    expect(openFile).not.toHaveBeenCalled();
});

test('clearing removes every tile', async () => {
    const file = writeTile(TILE_PATH);
    await tileCache.clear();
    expect(file.exists).toBe(false);
});

test('clearing keeps the grey tile of a mounted map', async () => {
    const uri = nativeTileFiles.ensureGreyTile();
    await tileCache.clear();
    expect(new File(uri).exists).toBe(true);
});
