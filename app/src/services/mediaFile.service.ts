/** Copies media into the app's storage and deletes the copies that nothing refers to. */
import {
    getMediaIdFromFileName,
    getMediaPath,
    getThumbnailPath,
    getVideoExtension,
    MEDIA_DIRECTORY,
    THUMBNAIL_DIRECTORY,
} from '../domain/mediaPaths';
import type { MediaFile } from '../domain/types';
import { isVideoTooLong } from '../domain/validation';
import type { MediaSource } from '../ports/MediaPicker';
import { listUnreferencedMediaIds } from '../storage/media.repository';
import type { ServiceContext } from './context';

const PHOTO_MAX_EDGE_PX = 2560;
const THUMBNAIL_MAX_EDGE_PX = 800;

export interface MediaRejection {
    fileName: string;
    reason: 'videoTooLong' | 'limitReached' | 'copyFailed';
}

export interface MediaCopyResult {
    files: MediaFile[];
    rejections: MediaRejection[];
}

interface MediaCopyOptions {
    /** How many more items the spot can hold. */
    remainingCount: number;
}

/** Writes the thumbnail of a file that is already at its `localUri`. */
export async function createThumbnail(
    { documents, mediaProcessor }: ServiceContext,
    file: Pick<MediaFile, 'id' | 'kind' | 'localUri'>,
): Promise<void> {
    const sourceUri = documents.getUri(file.localUri);
    const temporaryUri =
        file.kind === 'photo'
            ? await mediaProcessor.convertImage(sourceUri, THUMBNAIL_MAX_EDGE_PX)
            : await mediaProcessor.extractVideoFrame(sourceUri, THUMBNAIL_MAX_EDGE_PX);
    await documents.moveFrom(temporaryUri, getThumbnailPath(file.id));
}

async function deleteFiles(
    { documents }: ServiceContext,
    file: Pick<MediaFile, 'id' | 'localUri'>,
): Promise<void> {
    // A file that cannot be deleted now is removed as an orphan at the next launch.
    await Promise.allSettled([
        documents.deleteFile(file.localUri),
        documents.deleteFile(getThumbnailPath(file.id)),
    ]);
}

async function copySource(context: ServiceContext, source: MediaSource): Promise<MediaFile> {
    const { documents, idGenerator, mediaProcessor } = context;
    const { kind, assetId, takenAt, durationS } = source;
    const id = idGenerator.createId();
    const localUri = getMediaPath(id, kind === 'photo' ? 'jpg' : getVideoExtension(source.uri));
    try {
        if (kind === 'photo') {
            const temporaryUri = await mediaProcessor.convertImage(source.uri, PHOTO_MAX_EDGE_PX);
            await documents.moveFrom(temporaryUri, localUri);
        } else {
            await documents.copyFrom(source.uri, localUri);
        }
        await createThumbnail(context, { id, kind, localUri });
        const checksum = await documents.getChecksum(localUri);
        return { id, kind, localUri, assetId, takenAt, durationS, ...checksum };
    } catch (error) {
        await deleteFiles(context, { id, localUri });
        throw error;
    }
}

/**
 * Copies `sources` one at a time, because iOS decodes each photo at full size. A refused or failed
 * item is reported in `rejections` and does not affect the others.
 */
export async function copyMedia(
    context: ServiceContext,
    sources: readonly MediaSource[],
    { remainingCount }: MediaCopyOptions,
): Promise<MediaCopyResult> {
    const files: MediaFile[] = [];
    const rejections: MediaRejection[] = [];
    for (const source of sources) {
        const { fileName } = source;
        if (isVideoTooLong(source.durationS)) {
            rejections.push({ fileName, reason: 'videoTooLong' });
        } else if (files.length >= remainingCount) {
            rejections.push({ fileName, reason: 'limitReached' });
        } else {
            try {
                files.push(await copySource(context, source));
            } catch {
                rejections.push({ fileName, reason: 'copyFailed' });
            }
        }
    }
    return { files, rejections };
}

/**
 * Deletes those of `files` that no media row or draft refers to. It runs after the commit, so it
 * never rejects: the files that remain are deleted as orphans at the next launch.
 */
export async function deleteUnreferencedFiles(
    context: ServiceContext,
    files: readonly MediaFile[],
): Promise<void> {
    if (files.length === 0) {
        return;
    }
    const mediaIds = files.map((file) => file.id);
    const unreferencedIds = await context.database
        .runTransaction((transaction) => listUnreferencedMediaIds(transaction, mediaIds))
        .catch((): string[] => []);
    const unreferencedFiles = files.filter((file) => unreferencedIds.includes(file.id));
    await Promise.all(unreferencedFiles.map((file) => deleteFiles(context, file)));
}

/** Deletes every unreferenced file. A copy in progress counts as one, so no form may be open. */
export async function deleteOrphanFiles({ database, documents }: ServiceContext): Promise<void> {
    const listings = await Promise.all(
        [MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY].map(async (directory) =>
            (await documents.listFileNames(directory)).map((fileName) => ({
                path: `${directory}/${fileName}`,
                mediaId: getMediaIdFromFileName(fileName),
            })),
        ),
    );
    const files = listings.flat();
    const mediaIds = files.map((file) => file.mediaId);
    const orphanIds = new Set(
        await database.runTransaction((transaction) =>
            listUnreferencedMediaIds(transaction, mediaIds),
        ),
    );
    for (const file of files.filter(({ mediaId }) => orphanIds.has(mediaId))) {
        await documents.deleteFile(file.path);
    }
}
