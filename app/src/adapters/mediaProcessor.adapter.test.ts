import { ImageManipulator } from 'expo-image-manipulator';

import { mediaProcessor } from './mediaProcessor.adapter';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({}));

function mockImage(width: number, height: number) {
    const image = {
        width,
        height,
        release: jest.fn(),
        saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })),
    };
    const context = {
        resize: jest.fn().mockReturnThis(),
        renderAsync: async () => image,
        release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return { context, image };
}

it.each([
    [4032, 3024, { width: 2560 }],
    [3024, 4032, { height: 2560 }],
])('limits the longer edge of %i x %i', async (width, height, expected) => {
    const { context } = mockImage(width, height);
    await mediaProcessor.convertImage('ph://1', 2560);
    expect(context.resize).toHaveBeenCalledWith(expected);
});

it('does not enlarge a small photo', async () => {
    const { context } = mockImage(800, 600);
    await mediaProcessor.convertImage('ph://1', 2560);
    expect(context.resize).not.toHaveBeenCalled();
});

it('releases the native objects when saving fails', async () => {
    const { context, image } = mockImage(800, 600);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(mediaProcessor.convertImage('ph://1', 2560)).rejects.toThrow('ENOSPC');
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
});
