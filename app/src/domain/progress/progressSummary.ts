import { formatIsoWeek } from '../calendar';
import { calculateStreak, type Streak } from '../streak';
import type { LocalDate, Progress } from '../types';
import { calculateLevel } from './level';
import { calculateTierProgress, type TierProgress } from './worldTier';

export interface ProgressSummary extends Progress {
    streak: Streak;
    tierProgress: TierProgress;
    /** Distinct and ascending. */
    visitDates: LocalDate[];
}

export type MonthlyVisitCount = {
    monthStart: LocalDate;
    visitCount: number;
};

export interface JournalTotals {
    spotCount: number;
    visitCount: number;
    /** The last item is the current month. */
    recentMonths: MonthlyVisitCount[];
}

export function summarizeProgress(
    xp: number,
    visitDates: LocalDate[],
    today: LocalDate,
    isPremium: boolean,
): ProgressSummary {
    const streak = calculateStreak(visitDates, today);
    const tierProgress = calculateTierProgress(visitDates.length, isPremium);
    const lastVisitDate = visitDates.at(-1);
    return {
        xp,
        level: calculateLevel(xp),
        streakWeeks: streak.weekCount,
        lastOutdoorWeek: lastVisitDate === undefined ? null : formatIsoWeek(lastVisitDate),
        worldTier: tierProgress.tier,
        streak,
        tierProgress,
        visitDates,
    };
}
