import type { MediaPicker, MediaSource } from '../../../app/src/ports/MediaPicker';
import type { MediaProcessor } from '../../../app/src/ports/MediaProcessor';
import { chooseFiles } from './chooseFiles';

function loadVideo(uri: string): Promise<HTMLVideoElement> {
    return new Promise((resolve, reject) => {
        const video = document.createElement('video');
        // A frame can be drawn only after a seek has completed.
        video.onloadeddata = () => (video.currentTime = 0.01);
        video.onseeked = () => resolve(video);
        video.onerror = () =>
            reject(new Error(`The browser cannot decode the video at uri ${uri}`));
        video.src = uri;
    });
}

function encodeJpeg(
    image: CanvasImageSource,
    width: number,
    height: number,
    maxEdgePx: number,
): string {
    const scale = Math.min(1, maxEdgePx / Math.max(width, height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(width * scale);
    canvas.height = Math.round(height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
}

async function toMediaSource(file: File): Promise<MediaSource> {
    const uri = URL.createObjectURL(file);
    const kind = file.type.startsWith('video/') ? 'video' : 'photo';
    const video = kind === 'video' ? await loadVideo(uri).catch(() => null) : null;
    return {
        uri,
        kind,
        fileName: file.name,
        assetId: null,
        takenAt: null,
        durationS: video?.duration ?? null,
    };
}

export const browserMediaPicker: MediaPicker = {
    async pickMedia() {
        const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true });
        return Promise.all(files.map(toMediaSource));
    },
    async releaseMedia(sources) {
        sources.forEach((source) => URL.revokeObjectURL(source.uri));
    },
};

export const browserMediaProcessor: MediaProcessor = {
    async convertImage(sourceUri, maxEdgePx) {
        const image = new Image();
        image.src = sourceUri;
        await image.decode();
        return encodeJpeg(image, image.naturalWidth, image.naturalHeight, maxEdgePx);
    },
    async extractVideoFrame(sourceUri, maxEdgePx) {
        const video = await loadVideo(sourceUri);
        return encodeJpeg(video, video.videoWidth, video.videoHeight, maxEdgePx);
    },
};
