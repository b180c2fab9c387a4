import { Directory, File, Paths } from 'expo-file-system';

import { yieldToEventLoop } from '../domain/eventLoop';
import type { FileStore } from '../ports/FileStore';
import { deleteIfExists, listEntries } from './fileEntries';

function createFileStore(root: Directory): FileStore {
    function prepareDestination(path: string): File {
        const file = new File(root, path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        return file;
    }

    return {
        getUri: (path) => Paths.join(root, path),
        copyFrom: async (sourceUri, path) =>
            new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
        moveFrom: async (sourceUri, path) =>
            new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
        readBytes: async (path) => new File(root, path).bytes(),
        writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
        hasFile: async (path) => new File(root, path).exists,
        async getChecksum(path) {
            // `md5` is a synchronous getter. Yielding lets a loop over many files render and cancel.
            await yieldToEventLoop();
            const { size, md5 } = new File(root, path);
            if (md5 === null) {
                throw new Error(`The file at path ${path} is missing or unreadable`);
            }
            return { byteCount: size, md5 };
        },
        listFileNames: async (directory) =>
            listEntries(new Directory(root, directory))
                .filter((entry) => entry instanceof File)
                .map((file) => file.name),
        deleteFile: async (path) => deleteIfExists(new File(root, path)),
        deleteDirectory: async (directory) => deleteIfExists(new Directory(root, directory)),
        clear: async () => listEntries(root).forEach(deleteIfExists),
    };
}

/** Uses a subdirectory, so that `clear` cannot delete the open database beside it. */
export function createDocumentStore(): FileStore {
    return createFileStore(new Directory(Paths.document, 'journal'));
}

export function createCacheStore(): FileStore {
    return createFileStore(Paths.cache);
}
