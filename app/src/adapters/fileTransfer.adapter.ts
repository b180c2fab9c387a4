import { File, Paths, UploadType } from 'expo-file-system';

import type { FileStore } from '../ports/FileStore';
import type { FileTransfer } from '../ports/FileTransfer';

/** The library rejects a download on a status outside 2xx, and names it only in the message. */
const REJECTED_STATUS_PATTERN = /response has status:? (\d{3})/;

export function createFileTransfer(documents: Pick<FileStore, 'getUri'>): FileTransfer {
    return {
        uploadFile: async ({ url, headers, path, signal, onProgress }) =>
            new File(documents.getUri(path)).upload(url, {
                httpMethod: 'PUT',
                uploadType: UploadType.MULTIPART,
                fieldName: 'file',
                // A background session on iOS may wait for a connection instead of failing.
                sessionType: 'foreground',
                headers,
                signal,
                onProgress: ({ bytesSent }) => onProgress(bytesSent),
            }),

        async downloadFile({ url, headers, path, signal, onProgress }) {
            const file = new File(documents.getUri(path));
            file.parentDirectory.create({ intermediates: true, idempotent: true });
            try {
                await File.downloadFileAsync(url, file, {
                    idempotent: true,
                    headers,
                    signal,
                    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
                });
                return 200;
            } catch (error) {
                const status = REJECTED_STATUS_PATTERN.exec(String(error))?.[1];
                if (status === undefined) {
                    throw error;
                }
                return Number(status);
            }
        },

        getFreeByteCount: () => Paths.availableDiskSpace,
    };
}
