import type { PickedDocument } from '../../../app/src/ports/DocumentPicker';
import { FakeDocumentPicker } from '../../fakes/FakeDocumentPicker';
import { chooseFiles } from './chooseFiles';

export class BrowserDocumentPicker extends FakeDocumentPicker {
    override async pickDocument(): Promise<PickedDocument | null> {
        const [file] = await chooseFiles();
        return file
            ? this.createDocument(file.name, new Uint8Array(await file.arrayBuffer()))
            : null;
    }
}
