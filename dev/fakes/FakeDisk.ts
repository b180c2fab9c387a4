/** In-memory files by absolute URI, shared by every fake that reads or writes files. */
export class FakeDisk {
    readonly files = new Map<string, Uint8Array>();
    /** Makes every write fail. */
    isFull = false;

    /** Returns the URI under which the rest of the app refers to the file at `fileUri`. */
    getPublicUri(fileUri: string): string {
        return fileUri;
    }

    getFileName(uri: string): string {
        return uri.slice(uri.lastIndexOf('/') + 1);
    }

    async readFile(uri: string): Promise<Uint8Array> {
        const bytes = this.files.get(uri);
        if (!bytes) {
            throw new Error(`ENOENT: no file at uri ${uri}`);
        }
        return bytes;
    }

    async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
        if (this.isFull) {
            throw new Error(`ENOSPC: no space for uri ${uri}`);
        }
        this.files.set(uri, bytes);
    }

    async deleteFile(uri: string): Promise<void> {
        this.files.delete(uri);
    }

    listUris(prefix: string): string[] {
        return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
    }
}
