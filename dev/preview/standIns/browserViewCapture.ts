import { toBlob } from 'html-to-image';

import type { CapturedView, PixelSize, ViewCapture } from '../../../app/src/ports/ViewCapture';
import type { FakeDisk } from '../../fakes/FakeDisk';

export function createBrowserViewCapture(disk: FakeDisk): ViewCapture {
    return {
        async capturePng(view: CapturedView, { width, height }: PixelSize): Promise<string> {
            // In react-native-web, the ref of a view is its DOM element.
            const element = view as unknown as HTMLElement;
            const blob = await toBlob(element, {
                canvasWidth: width,
                canvasHeight: height,
                pixelRatio: 1,
                // Metro's font URLs differ only in their query.
                includeQueryParams: true,
            });
            if (!blob) {
                throw new Error(`The canvas of ${width}x${height} produced no PNG`);
            }
            const uri = 'file:///cache/capture.png';
            await disk.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
            return uri;
        },
    };
}
