/** expo-file-system throws for a missing path. These functions treat one as empty. */
import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

export function listEntries(directory: Directory): (File | Directory)[] {
    return directory.exists ? directory.list() : [];
}
