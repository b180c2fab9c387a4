/** Layout of media files, relative to the documents directory. */

export const MEDIA_DIRECTORY = 'media';
export const THUMBNAIL_DIRECTORY = 'thumbnails';

export function getMediaPath(mediaId: string, extension: string): string {
    return `${MEDIA_DIRECTORY}/${mediaId}.${extension}`;
}

export function getThumbnailPath(mediaId: string): string {
    return `${THUMBNAIL_DIRECTORY}/${mediaId}.jpg`;
}

/** Returns the id in a media or thumbnail file name. */
export function getMediaIdFromFileName(fileName: string): string {
    return fileName.split('.')[0];
}

/** Keeps the extension of `sourceUri`, because iOS selects the video demuxer by extension. */
export function getVideoExtension(sourceUri: string): string {
    return /\.([a-z0-9]{2,4})$/i.exec(sourceUri)?.[1].toLowerCase() ?? 'mp4';
}
