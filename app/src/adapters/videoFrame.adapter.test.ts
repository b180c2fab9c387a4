import { createVideoPlayer } from 'expo-video';

import { readFirstFrame } from './videoFrame.adapter';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

function mockPlayer(finalStatus: string) {
    const player = {
        status: 'loading',
        release: jest.fn(),
        generateThumbnailsAsync: async (): Promise<string[]> =>
            player.status === 'readyToPlay' ? ['frame'] : [],
        addListener(_eventName: string, listener: (event: { status: string }) => void) {
            setTimeout(() => {
                player.status = finalStatus;
                listener({ status: finalStatus });
            });
            return { remove: jest.fn() };
        },
    };
    (createVideoPlayer as jest.Mock).mockReturnValue(player);
    return player;
}

it('waits until the video has loaded', async () => {
    mockPlayer('readyToPlay');
    expect(await readFirstFrame('file:///falls.mov')).toBe('frame');
});

it('releases the player when the video cannot be loaded', async () => {
    const player = mockPlayer('error');
    await expect(readFirstFrame('file:///falls.mov')).rejects.toThrow('failed to load');
    expect(player.release).toHaveBeenCalled();
});
