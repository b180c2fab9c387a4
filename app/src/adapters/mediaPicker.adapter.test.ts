import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { mediaPicker } from './mediaPicker.adapter';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);

function mockSelection(asset: Partial<ImagePickerAsset>) {
    launchPicker.mockResolvedValue({
        canceled: false,
        assets: [{ uri: 'file:///cache/a1.mp4', width: 1, height: 1, ...asset }],
    });
}

beforeEach(() => launchPicker.mockReset());

it('converts the duration from milliseconds to seconds', async () => {
    mockSelection({ type: 'video', duration: 181_000 });
    expect(await mediaPicker.pickMedia(5)).toMatchObject([{ durationS: 181 }]);
});

it('recognizes a video without a type or a file name', async () => {
    mockSelection({ type: null, fileName: null, duration: 5000 });
    expect(await mediaPicker.pickMedia(5)).toMatchObject([{ kind: 'video', fileName: 'a1.mp4' }]);
});

it('allows the download of iCloud originals', async () => {
    mockSelection({});
    await mediaPicker.pickMedia(5);
    expect(launchPicker.mock.lastCall?.[0]).toMatchObject({ shouldDownloadFromNetwork: true });
});

it('does not open the picker with a limit of 0', async () => {
    await mediaPicker.pickMedia(0);
    expect(launchPicker).not.toHaveBeenCalled();
});

it('returns no items when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await mediaPicker.pickMedia(5)).toEqual([]);
});
