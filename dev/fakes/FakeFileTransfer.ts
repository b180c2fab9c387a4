import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import type { FileStore } from '../../app/src/ports/FileStore';
import type { FileRequest, FileTransfer, HttpResponse } from '../../app/src/ports/FileTransfer';
import type { FakeDisk } from './FakeDisk';
import { FakeFileStore } from './FakeFileStore';

/** Transfers the documents of a fake disk through axios, to a real or a fake server. */
export class FakeFileTransfer implements FileTransfer {
    private readonly disk: FakeDisk;
    private readonly documents: FileStore;
    private readonly client: AxiosInstance;

    constructor(disk: FakeDisk, adapter: AxiosAdapter) {
        this.disk = disk;
        this.documents = new FakeFileStore(disk, 'documents');
        this.client = axios.create({ adapter, validateStatus: null });
    }

    async uploadFile({
        url,
        headers,
        path,
        signal,
        onProgress,
    }: FileRequest): Promise<HttpResponse> {
        const form = new FormData();
        form.append('file', new Blob([new Uint8Array(await this.documents.readBytes(path))]));
        const response = await this.client.put<string>(url, form, {
            headers,
            signal,
            responseType: 'text',
            onUploadProgress: ({ loaded }) => onProgress(loaded),
        });
        return { status: response.status, headers: response.headers, body: response.data };
    }

    async downloadFile({ url, headers, path, signal, onProgress }: FileRequest): Promise<number> {
        const { status, data } = await this.client.get<ArrayBuffer>(url, {
            headers,
            signal,
            responseType: 'arraybuffer',
            onDownloadProgress: ({ loaded }) => onProgress(loaded),
        });
        if (status === 200) {
            await this.documents.writeBytes(path, new Uint8Array(data));
        }
        return status;
    }

    getFreeByteCount(): number {
        return this.disk.isFull ? 0 : Infinity;
    }
}
