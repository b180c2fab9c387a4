import type { DocumentPicker, PickedDocument } from '../../app/src/ports/DocumentPicker';
import type { FakeDisk } from './FakeDisk';

export class FakeDocumentPicker implements DocumentPicker {
    /** The file that the user chooses in the next picker. With `null` the user cancels. */
    selection: { name: string; bytes: Uint8Array } | null = null;
    private readonly disk: FakeDisk;

    constructor(disk: FakeDisk) {
        this.disk = disk;
    }

    async pickDocument(): Promise<PickedDocument | null> {
        return this.selection && this.createDocument(this.selection.name, this.selection.bytes);
    }

    /** Writes the temporary copy that a picker returns. */
    async createDocument(name: string, bytes: Uint8Array): Promise<PickedDocument> {
        const uri = `file:///cache/DocumentPicker/${name}`;
        await this.disk.writeFile(uri, bytes);
        return { uri, name, byteCount: bytes.length };
    }
}
