import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

import type { LocatedPhoto } from './photoClusters';
import { sampleEvenly } from './sampling';
import type { LocalDate, Visit } from './types';

export interface DatedPhoto extends LocatedPhoto {
    localDate: LocalDate;
}

interface PhotoDay {
    localDate: LocalDate;
    /** Oldest first, never empty. */
    photos: DatedPhoto[];
}

/** A visit on a photo day, at the time of its first photo. */
export type PhotoVisit = Pick<Visit, 'localDate' | 'visitedAt'>;

export interface PhotoDaySummary extends PhotoVisit {
    firstAssetId: string;
    photoCount: number;
}

const HOURS_PER_DAY = 24;
const DEGREES_PER_HOUR = 360 / HOURS_PER_DAY;
/** Civil time differs from solar time by at most about this much in any time zone. */
const MAX_SOLAR_DEVIATION_HOURS = 3;

/**
 * Returns the calendar date at the photo's position. The library stores no time zone, so the
 * device's is used where the longitude allows it, and solar time elsewhere. Otherwise one day on
 * another continent would be split at the device's midnight.
 */
export function estimatePhotoDate({ takenAt, lon }: LocatedPhoto): LocalDate {
    const deviceOffsetHours = -new Date(takenAt).getTimezoneOffset() / minutesInHour;
    const solarOffsetHours = lon / DEGREES_PER_HOUR;
    const differenceHours = Math.abs(deviceOffsetHours - solarOffsetHours);
    const deviationHours = Math.min(differenceHours, Math.abs(HOURS_PER_DAY - differenceHours));
    const offsetHours =
        deviationHours <= MAX_SOLAR_DEVIATION_HOURS ? deviceOffsetHours : solarOffsetHours;
    return new Date(takenAt + offsetHours * millisecondsInHour).toISOString().split('T')[0];
}

/** Returns the days of `photos`, oldest first. */
export function groupPhotosByDay(photos: readonly DatedPhoto[]): PhotoDay[] {
    const days = new Map<LocalDate, PhotoDay>();
    for (const photo of [...photos].sort((first, second) => first.takenAt - second.takenAt)) {
        const day = days.get(photo.localDate) ?? { localDate: photo.localDate, photos: [] };
        day.photos.push(photo);
        days.set(photo.localDate, day);
    }
    return [...days.values()];
}

/** Selects at most `maxCount` photos, oldest first, with as equal a share per day as possible. */
export function selectPhotosAcrossDays(days: readonly PhotoDay[], maxCount: number): DatedPhoto[] {
    const quotas = days.map(({ photos }) => ({ photos, count: 0 }));
    let unfilledQuotas = quotas;
    let remainingCount = maxCount;
    while (remainingCount > 0 && unfilledQuotas.length > 0) {
        for (const quota of sampleEvenly(unfilledQuotas, remainingCount)) {
            quota.count += 1;
            remainingCount -= 1;
        }
        unfilledQuotas = unfilledQuotas.filter(({ photos, count }) => count < photos.length);
    }
    return quotas.flatMap(({ photos, count }) => sampleEvenly(photos, count));
}

export function toPastVisit({ localDate, photos }: PhotoDay): PhotoVisit {
    return { localDate, visitedAt: photos[0].takenAt };
}
