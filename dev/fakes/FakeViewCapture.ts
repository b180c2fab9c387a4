import type { ViewCapture } from '../../app/src/ports/ViewCapture';
import type { FakeDisk } from './FakeDisk';

/** One white pixel with an eXIf chunk, which a platform's encoder may add. */
const PNG_BASE64 =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAADmVYSWZNTQAqAAAACAAAAAAAAADSU5MAAAAKSURBVHicY/gPAAEBAQCxOPYUAAAAAElFTkSuQmCC';

export class FakeViewCapture implements ViewCapture {
    private readonly disk: FakeDisk;

    constructor(disk: FakeDisk) {
        this.disk = disk;
    }

    async capturePng(): Promise<string> {
        const uri = 'file:///cache/capture.png';
        await this.disk.writeFile(
            uri,
            Uint8Array.from(atob(PNG_BASE64), (character) => character.charCodeAt(0)),
        );
        return uri;
    }
}
