import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../ports/ShareSheet';

export const shareSheet: ShareSheet = {
    shareFile(uri: string, mimeType: string): Promise<void> {
        return shareAsync(uri, { mimeType });
    },
};
