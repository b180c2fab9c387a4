import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker.adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns a cached copy of a file of any type', async () => {
    const asset = { uri: 'file:///cache/1.gpx', name: 'Lakes.gpx', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await documentPicker.pickDocument()).toEqual({
        uri: 'file:///cache/1.gpx',
        name: 'Lakes.gpx',
        byteCount: null,
    });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickDocument()).toBeNull();
});
