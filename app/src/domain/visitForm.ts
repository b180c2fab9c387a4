/** Values, validation and preview of the visit form. */
import { z } from 'zod';

import { calculateStreak } from './streak';
import type { LocalDate, MediaFile } from './types';
import { isVisitInFuture, noteSchema } from './validation';

export interface VisitFormValues {
    visitedAt: number;
    note: string;
    media: MediaFile[];
}

interface VisitEffect {
    kind: 'startsStreak' | 'extendsStreak' | 'addsDay' | 'repeatsDay';
    /** Length of the running streak after the visit. */
    weekCount: number;
}

export function createVisitFormSchema(
    getNow: () => number,
): z.ZodType<VisitFormValues, VisitFormValues> {
    return z.object({
        visitedAt: z
            .int()
            .refine((visitedAt) => !isVisitInFuture(visitedAt, getNow()), 'visitInFuture'),
        note: noteSchema,
        media: z.custom<MediaFile[]>(),
    });
}

function countRunningWeeks(visitDates: LocalDate[], today: LocalDate): number {
    const { status, weekCount } = calculateStreak(visitDates, today);
    return status === 'ended' ? 0 : weekCount;
}

/** Predicts how a new visit on `localDate` changes a journal with visits on `visitDates`. */
export function predictVisitEffect(
    visitDates: LocalDate[],
    localDate: LocalDate,
    today: LocalDate,
): VisitEffect {
    const weekCount = countRunningWeeks([...visitDates, localDate], today);
    if (weekCount > countRunningWeeks(visitDates, today)) {
        return { kind: weekCount === 1 ? 'startsStreak' : 'extendsStreak', weekCount };
    }
    return { kind: visitDates.includes(localDate) ? 'repeatsDay' : 'addsDay', weekCount };
}
