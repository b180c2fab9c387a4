import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet.adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('passes the MIME type, which Android cannot derive from a GPX file name', async () => {
    await shareSheet.shareFile('file:///cache/a.gpx', 'application/gpx+xml');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.gpx', {
        mimeType: 'application/gpx+xml',
    });
});

test('rejects when the sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));
    await expect(shareSheet.shareFile('file:///cache/a.png', 'image/png')).rejects.toThrow(
        'ERR_SHARING_IN_PROGRESS',
    );
});
