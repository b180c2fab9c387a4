import type { MediaFile } from '../types';

export const SPOT_XP = 20;
export const VISIT_XP = 10;
const PHOTO_XP = 2;
const MAX_PHOTO_XP = 10;

/** Returns the XP of one media group: a visit's media, or a spot's own. Videos give none. */
export function calculatePhotoXp(media: readonly Pick<MediaFile, 'kind'>[]): number {
    const photoCount = media.filter((item) => item.kind === 'photo').length;
    return Math.min(MAX_PHOTO_XP, photoCount * PHOTO_XP);
}

/** Returns the XP not yet paid for a media group, so that a re-added photo pays nothing. */
export function calculateUnpaidPhotoXp(
    media: readonly Pick<MediaFile, 'kind'>[],
    photoXpAwarded: number,
): number {
    return Math.max(0, calculatePhotoXp(media) - photoXpAwarded);
}
