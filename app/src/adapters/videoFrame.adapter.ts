import {
    createVideoPlayer,
    type VideoPlayer,
    type VideoPlayerStatus,
    type VideoThumbnail,
} from 'expo-video';

const LOAD_TIMEOUT_MS = 20_000;

function waitUntilReady(player: VideoPlayer): Promise<void> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => handleStatus('error'), LOAD_TIMEOUT_MS);
        const subscription = player.addListener('statusChange', ({ status }) =>
            handleStatus(status),
        );

        function handleStatus(status: VideoPlayerStatus): void {
            if (status !== 'readyToPlay' && status !== 'error') {
                return;
            }
            clearTimeout(timer);
            subscription.remove();
            if (status === 'readyToPlay') {
                resolve();
            } else {
                reject(new Error(`The video failed to load within ${LOAD_TIMEOUT_MS} ms`));
            }
        }

        handleStatus(player.status);
    });
}

/** Returns a native image, which the caller must release. */
export async function readFirstFrame(videoUri: string): Promise<VideoThumbnail> {
    const player = createVideoPlayer(videoUri);
    try {
        // iOS returns no thumbnails until the video has loaded.
        await waitUntilReady(player);
        const [frame] = await player.generateThumbnailsAsync([0]);
        return frame;
    } finally {
        player.release();
    }
}
