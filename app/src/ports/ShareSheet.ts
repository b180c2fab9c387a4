export interface ShareSheet {
    /**
     * Resolves when the sheet closes, whether the user shared or cancelled. The receiving app may
     * read the file later, so it must not be deleted at once.
     */
    shareFile(uri: string, mimeType: string): Promise<void>;
}
