import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from './viewCapture.adapter';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1350 };

test('requests the size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue('/cache/card.png');
    await viewCapture.capturePng(VIEW, SIZE);
    const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 450 } : SIZE;
    expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining(expectedSize));
});

test.each(['/cache/card.png', 'file:///cache/card.png'])(
    'returns a file URI for the result %s',
    async (result) => {
        jest.mocked(captureRef).mockResolvedValue(result);
        expect(await viewCapture.capturePng(VIEW, SIZE)).toBe('file:///cache/card.png');
    },
);
