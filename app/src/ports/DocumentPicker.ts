export interface PickedDocument {
    /** A temporary copy, which the caller may move or delete. */
    uri: string;
    name: string;
    byteCount: number | null;
}

export interface DocumentPicker {
    /** Resolves with `null` when the user cancels. */
    pickDocument(): Promise<PickedDocument | null>;
}
