import { FakeShareSheet } from '../../fakes/FakeShareSheet';

/** Downloads each shared file. */
export class BrowserShareSheet extends FakeShareSheet {
    override async shareFile(uri: string, mimeType: string): Promise<void> {
        await super.shareFile(uri, mimeType);
        const [{ name, bytes }] = this.sharedFiles.splice(0);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    }
}
