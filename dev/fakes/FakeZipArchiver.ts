import { unzipSync, zipSync } from 'fflate';

import { listZipEntries } from '../../app/src/domain/import/kmz';
import type { ZipArchiver, ZipEntry, ZipTaskOptions } from '../../app/src/ports/ZipArchiver';
import type { FakeDisk } from './FakeDisk';

function assertNotAborted(signal?: AbortSignal): void {
    if (signal?.aborted) {
        throw new Error('The ZIP task was aborted');
    }
}

/** Reads and writes real ZIP files on a fake disk. */
export class FakeZipArchiver implements ZipArchiver {
    private readonly disk: FakeDisk;

    constructor(disk: FakeDisk) {
        this.disk = disk;
    }

    async createArchive(
        fileUris: string[],
        archiveUri: string,
        { onProgress, signal }: ZipTaskOptions = {},
    ): Promise<void> {
        const entries: Record<string, Uint8Array> = {};
        for (const [index, uri] of fileUris.entries()) {
            assertNotAborted(signal);
            entries[this.disk.getFileName(uri)] = await this.disk.readFile(uri);
            onProgress?.((index + 1) / fileUris.length);
        }
        await this.disk.writeFile(archiveUri, zipSync(entries, { level: 0 }));
    }

    async listEntries(archiveUri: string): Promise<ZipEntry[]> {
        const entries = listZipEntries(await this.disk.readFile(archiveUri));
        return entries.map(({ name, originalSize }) => ({ name, byteCount: originalSize }));
    }

    async extractEntries(
        archiveUri: string,
        entryNames: string[],
        directoryUri: string,
        { onProgress, signal }: ZipTaskOptions = {},
    ): Promise<void> {
        const entries = unzipSync(await this.disk.readFile(archiveUri), {
            filter: ({ name }) => entryNames.includes(name),
        });
        for (const [index, name] of entryNames.entries()) {
            assertNotAborted(signal);
            await this.disk.writeFile(`${directoryUri}/${name}`, entries[name]);
            onProgress?.((index + 1) / entryNames.length);
        }
    }
}
