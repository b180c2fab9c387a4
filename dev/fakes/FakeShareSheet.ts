import type { ShareSheet } from '../../app/src/ports/ShareSheet';
import type { FakeDisk } from './FakeDisk';

export interface SharedFile {
    name: string;
    mimeType: string;
    bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
    readonly sharedFiles: SharedFile[] = [];
    private readonly disk: FakeDisk;

    constructor(disk: FakeDisk) {
        this.disk = disk;
    }

    async shareFile(uri: string, mimeType: string): Promise<void> {
        const bytes = await this.disk.readFile(uri);
        this.sharedFiles.push({ name: this.disk.getFileName(uri), mimeType, bytes });
    }
}
