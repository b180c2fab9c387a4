import { md5 } from 'js-md5';

import type { FileChecksum, FileStore } from '../../app/src/ports/FileStore';
import type { FakeDisk } from './FakeDisk';

export class FakeFileStore implements FileStore {
    private readonly disk: FakeDisk;
    private readonly rootUri: string;

    constructor(disk: FakeDisk, rootName: string) {
        this.disk = disk;
        this.rootUri = `file:///${rootName}/`;
    }

    /** Returns the sorted paths of all files below the root. */
    listPaths(): string[] {
        return this.disk
            .listUris(this.rootUri)
            .map((uri) => uri.slice(this.rootUri.length))
            .sort();
    }

    getUri(path: string): string {
        return this.disk.getPublicUri(this.rootUri + path);
    }

    async copyFrom(sourceUri: string, path: string): Promise<void> {
        await this.writeBytes(path, await this.disk.readFile(sourceUri));
    }

    async moveFrom(sourceUri: string, path: string): Promise<void> {
        await this.copyFrom(sourceUri, path);
        await this.disk.deleteFile(sourceUri);
    }

    readBytes(path: string): Promise<Uint8Array> {
        return this.disk.readFile(this.rootUri + path);
    }

    writeBytes(path: string, bytes: Uint8Array): Promise<void> {
        return this.disk.writeFile(this.rootUri + path, bytes);
    }

    async hasFile(path: string): Promise<boolean> {
        return this.disk.files.has(this.rootUri + path);
    }

    async getChecksum(path: string): Promise<FileChecksum> {
        const bytes = await this.disk.readFile(this.rootUri + path);
        return { byteCount: bytes.length, md5: md5(bytes) };
    }

    async listFileNames(directory: string): Promise<string[]> {
        const prefix = `${this.rootUri}${directory}/`;
        return this.disk
            .listUris(prefix)
            .map((uri) => uri.slice(prefix.length))
            .filter((name) => !name.includes('/'));
    }

    deleteFile(path: string): Promise<void> {
        return this.disk.deleteFile(this.rootUri + path);
    }

    deleteDirectory(directory: string): Promise<void> {
        return this.deleteByPrefix(`${this.rootUri}${directory}/`);
    }

    clear(): Promise<void> {
        return this.deleteByPrefix(this.rootUri);
    }

    private async deleteByPrefix(prefix: string): Promise<void> {
        await Promise.all(this.disk.listUris(prefix).map((uri) => this.disk.deleteFile(uri)));
    }
}
