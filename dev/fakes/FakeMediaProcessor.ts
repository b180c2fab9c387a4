import type { MediaProcessor } from '../../app/src/ports/MediaProcessor';
import type { FakeDisk } from './FakeDisk';

/** Produces the text `jpeg <maxEdgePx> of <source text>`. Rejects when the source is missing. */
export class FakeMediaProcessor implements MediaProcessor {
    private readonly disk: FakeDisk;
    private outputCount = 0;

    constructor(disk: FakeDisk) {
        this.disk = disk;
    }

    async convertImage(sourceUri: string, maxEdgePx: number): Promise<string> {
        const sourceText = new TextDecoder().decode(await this.disk.readFile(sourceUri));
        this.outputCount += 1;
        const uri = `file:///cache/processed-${this.outputCount}.jpg`;
        await this.disk.writeFile(
            uri,
            new TextEncoder().encode(`jpeg ${maxEdgePx} of ${sourceText}`),
        );
        return uri;
    }

    extractVideoFrame(sourceUri: string, maxEdgePx: number): Promise<string> {
        return this.convertImage(sourceUri, maxEdgePx);
    }
}
