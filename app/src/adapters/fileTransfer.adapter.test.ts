import { createFileTransfer } from './fileTransfer.adapter';

const mockUpload = jest.fn();
const mockDownload: jest.Mock = jest.fn();
const mockCreateDirectory = jest.fn();

jest.mock('expo-file-system', () => ({
    UploadType: { MULTIPART: 1 },
    File: class {
        static downloadFileAsync(...parameters: unknown[]): unknown {
            return mockDownload(...parameters);
        }
        upload = mockUpload;
        parentDirectory = { create: mockCreateDirectory };
    },
}));

const fileTransfer = createFileTransfer({ getUri: (path) => `file:///documents/${path}` });
const request = {
    url: 'https://server.invalid/backup/media/a',
    headers: { Authorization: 'Bearer secret' },
    path: 'media/a.jpg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
};

it('uploads the multipart field "file" with PUT in a foreground session', async () => {
    await fileTransfer.uploadFile(request);
    expect(mockUpload).toHaveBeenCalledWith(
        'https://server.invalid/backup/media/a',
        expect.objectContaining({
            httpMethod: 'PUT',
            uploadType: 1,
            fieldName: 'file',
            sessionType: 'foreground',
            headers: { Authorization: 'Bearer secret' },
        }),
    );
});

it('creates the directory of a download and overwrites a partial file', async () => {
    expect(await fileTransfer.downloadFile(request)).toBe(200);
    expect(mockCreateDirectory).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
    expect(mockDownload.mock.lastCall[2]).toMatchObject({ idempotent: true });
});

it.each([
    'Unable to download a file: response has status 402',
    'Unable to download a file: response has status: 402',
])('reads the status from %j', async (message) => {
    mockDownload.mockRejectedValueOnce(new Error(message));
    expect(await fileTransfer.downloadFile(request)).toBe(402);
});

it('rejects when a download gets no response', async () => {
    mockDownload.mockRejectedValueOnce(new Error('The network connection was lost'));
    await expect(fileTransfer.downloadFile(request)).rejects.toThrow('connection was lost');
});
