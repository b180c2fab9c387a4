import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';

import type { MediaProcessor } from '../ports/MediaProcessor';
import { readFirstFrame } from './videoFrame.adapter';

const JPEG_QUALITY = 0.85;

/** Native images hold the decoded bitmap until they are released. */
async function encodeJpeg(source: string | VideoThumbnail, maxEdgePx: number): Promise<string> {
    const context = ImageManipulator.manipulate(source);
    const images: ImageRef[] = [];
    try {
        let image = await context.renderAsync();
        images.push(image);
        if (Math.max(image.width, image.height) > maxEdgePx) {
            const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
            image = await context.resize(size).renderAsync();
            images.push(image);
        }
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return uri;
    } finally {
        images.forEach((image) => image.release());
        context.release();
    }
}

export const mediaProcessor: MediaProcessor = {
    convertImage: encodeJpeg,

    async extractVideoFrame(sourceUri, maxEdgePx) {
        const frame = await readFirstFrame(sourceUri);
        try {
            return await encodeJpeg(frame, maxEdgePx);
        } finally {
            frame.release();
        }
    },
};
