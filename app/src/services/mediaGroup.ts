import type { Media, MediaFile } from '../domain/types';
import { assertMediaCapacity } from '../domain/validation';
import type { Transaction } from '../storage/database';
import {
    deleteMediaRow,
    insertMedia,
    listSpotMedia,
    updateMediaSortIndex,
} from '../storage/media.repository';

/**
 * Makes `files` the media of one visit, or the spot's own media when `visitId` is null. Returns
 * the removed media, whose files the caller deletes after the commit.
 */
export async function replaceMediaGroup(
    transaction: Transaction,
    { spotId, visitId }: Pick<Media, 'spotId' | 'visitId'>,
    files: readonly MediaFile[],
): Promise<Media[]> {
    const spotMedia = await listSpotMedia(transaction, spotId);
    const previousMedia = spotMedia.filter((media) => media.visitId === visitId);
    assertMediaCapacity(spotMedia.length - previousMedia.length + files.length);

    const removedMedia = previousMedia.filter((media) => !files.some(({ id }) => id === media.id));
    for (const media of removedMedia) {
        await deleteMediaRow(transaction, media.id);
    }
    const addedMedia: Media[] = [];
    for (const [sortIndex, file] of files.entries()) {
        if (previousMedia.some(({ id }) => id === file.id)) {
            await updateMediaSortIndex(transaction, file.id, sortIndex);
        } else {
            addedMedia.push({ ...file, spotId, visitId, backedUp: false, sortIndex });
        }
    }
    await insertMedia(transaction, addedMedia);
    return removedMedia;
}
