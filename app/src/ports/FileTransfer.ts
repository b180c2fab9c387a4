export interface FileRequest {
    url: string;
    headers: Record<string, string>;
    /** Relative to the documents store. */
    path: string;
    signal: AbortSignal;
    onProgress: (transferredByteCount: number) => void;
}

export interface HttpResponse {
    status: number;
    headers: Record<string, unknown>;
    body: string;
}

/**
 * Streams files between the disk and a server. A transfer resolves on any HTTP status, and
 * rejects when it is aborted or when the connection or the disk fails.
 */
export interface FileTransfer {
    /** Sends a PUT request with the file as the multipart field `file`. */
    uploadFile(request: FileRequest): Promise<HttpResponse>;
    /** Resolves with the HTTP status. A failed download may leave a partial file. */
    downloadFile(request: FileRequest): Promise<number>;
    getFreeByteCount(): number;
}
