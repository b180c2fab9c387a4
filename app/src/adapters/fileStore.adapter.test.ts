import { File, Paths } from 'expo-file-system';

import { createCacheStore, createDocumentStore } from './fileStore.adapter';

// jest-expo replaces the native module with expo-file-system's own in-memory mock.
const documents = createDocumentStore();
const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => documents.clear());

it('creates missing parent directories', async () => {
    await documents.writeBytes('media/a.jpg', BYTES);
    expect(await documents.listFileNames('media')).toEqual(['a.jpg']);
});

it('moves a file over an existing one', async () => {
    const cache = createCacheStore();
    await cache.writeBytes('staged.jpg', BYTES);
    await documents.writeBytes('media/a.jpg', new Uint8Array([9]));
    await documents.moveFrom(cache.getUri('staged.jpg'), 'media/a.jpg');
    expect([...(await documents.readBytes('media/a.jpg'))]).toEqual([1, 2, 3]);
});

it('ignores the deletion of a missing file', async () => {
    await expect(documents.deleteFile('media/missing.jpg')).resolves.toBeUndefined();
});

it('lists a missing directory as empty', async () => {
    expect(await documents.listFileNames('missing')).toEqual([]);
});

it('rejects the checksum of a missing file', async () => {
    await expect(documents.getChecksum('missing.jpg')).rejects.toThrow('missing.jpg');
});

it('keeps the database when cleared', async () => {
    const databaseFile = new File(Paths.document, 'SQLite/fernmark.db');
    databaseFile.create({ intermediates: true });
    await documents.clear();
    expect(databaseFile.exists).toBe(true);
});
