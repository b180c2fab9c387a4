import { getMonthStart } from '../domain/calendar';
import {
    type JournalTotals,
    type ProgressSummary,
    summarizeProgress,
} from '../domain/progress/progressSummary';
import {
    countVisitsPerMonth,
    getStoredProgress,
    listVisitDates,
} from '../storage/progress.repository';
import { countSpots } from '../storage/spot.repository';
import { queryAggregate } from '../storage/trophy.repository';
import { getToday, hasPremium, type ServiceContext } from './context';

const RECENT_MONTH_COUNT = 12;

export function loadProgress(context: ServiceContext): Promise<ProgressSummary> {
    return context.database.runTransaction(async (transaction) => {
        const { xp } = await getStoredProgress(transaction);
        const visitDates = await listVisitDates(transaction);
        return summarizeProgress(xp, visitDates, getToday(context), hasPremium(context));
    });
}

export function loadJournalTotals(context: ServiceContext): Promise<JournalTotals> {
    const today = getToday(context);
    const monthStarts = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
        getMonthStart(today, index + 1 - RECENT_MONTH_COUNT),
    );
    return context.database.runTransaction(async (transaction) => {
        const activeMonths = await countVisitsPerMonth(transaction, monthStarts[0]);
        return {
            spotCount: await countSpots(transaction),
            visitCount: await queryAggregate(transaction, 'visitCount'),
            recentMonths: monthStarts.map(
                (monthStart) =>
                    activeMonths.find((month) => month.monthStart === monthStart) ?? {
                        monthStart,
                        visitCount: 0,
                    },
            ),
        };
    });
}
