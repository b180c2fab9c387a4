import { del, entries, set } from 'idb-keyval';

import { FakeDisk } from '../../fakes/FakeDisk';

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };

/** Persists files in IndexedDB, and exposes them as object URLs that images and videos can load. */
export class BrowserDisk extends FakeDisk {
    private readonly objectUrlsByFileUri = new Map<string, string>();
    private readonly fileUrisByObjectUrl = new Map<string, string>();

    static async open(): Promise<BrowserDisk> {
        const disk = new BrowserDisk();
        for (const [uri, bytes] of await entries<string, Uint8Array>()) {
            disk.files.set(uri, bytes);
        }
        return disk;
    }

    override getPublicUri(fileUri: string): string {
        const bytes = this.files.get(fileUri);
        if (bytes && !this.objectUrlsByFileUri.has(fileUri)) {
            const type = MIME_TYPES[fileUri.slice(fileUri.lastIndexOf('.') + 1)];
            const objectUrl = URL.createObjectURL(new Blob([bytes.slice()], { type }));
            this.objectUrlsByFileUri.set(fileUri, objectUrl);
            this.fileUrisByObjectUrl.set(objectUrl, fileUri);
        }
        return this.objectUrlsByFileUri.get(fileUri) ?? fileUri;
    }

    /** Also reads object URLs, data URLs and bundled assets. */
    override async readFile(uri: string): Promise<Uint8Array> {
        const fileUri = this.getFileUri(uri);
        if (fileUri.startsWith('file:')) {
            return super.readFile(fileUri);
        }
        const response = await fetch(uri);
        return new Uint8Array(await response.arrayBuffer());
    }

    override async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
        const fileUri = this.getFileUri(uri);
        await super.writeFile(fileUri, bytes);
        this.objectUrlsByFileUri.delete(fileUri);
        await set(fileUri, bytes);
    }

    override async deleteFile(uri: string): Promise<void> {
        const fileUri = this.getFileUri(uri);
        await super.deleteFile(fileUri);
        this.objectUrlsByFileUri.delete(fileUri);
        await del(fileUri);
    }

    override getFileName(uri: string): string {
        return super.getFileName(this.getFileUri(uri));
    }

    private getFileUri(uri: string): string {
        return this.fileUrisByObjectUrl.get(uri) ?? uri;
    }
}
