import type { Media, SpotDetail } from './types';

/** Returns the chosen cover, else the first media item. */
export function getCoverMediaId({ spot, media }: SpotDetail): string | null {
    return spot.coverMediaId ?? media.at(0)?.id ?? null;
}

export function moveCoverFirst(media: readonly Media[], coverMediaId: string | null): Media[] {
    return [
        ...media.filter((item) => item.id === coverMediaId),
        ...media.filter((item) => item.id !== coverMediaId),
    ];
}
