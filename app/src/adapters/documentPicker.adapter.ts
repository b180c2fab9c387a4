import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker, PickedDocument } from '../ports/DocumentPicker';

export const documentPicker: DocumentPicker = {
    async pickDocument(): Promise<PickedDocument | null> {
        // Neither platform registers GPX or GeoJSON, so a type filter would disable those files.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (result.canceled) {
            return null;
        }
        const [{ uri, name, size }] = result.assets;
        return { uri, name, byteCount: size ?? null };
    },
};
