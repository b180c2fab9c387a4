import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalDate } from '../../domain/dates';
import type { Visit } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { StatCard } from '../ui';

/** `visits` is newest first and not empty. */
export function VisitStats({ visits }: { visits: Visit[] }): ReactElement {
    const { t } = useTranslation();
    const { formatDate, formatNumber } = useFormatters();
    const today = parseLocalDate(useAppSelector(selectToday));

    function formatVisitDate({ localDate }: Visit): string {
        const isRecent = differenceInCalendarMonths(today, parseLocalDate(localDate)) < 12;
        return formatDate(localDate, isRecent ? 'dayShortMonth' : 'year');
    }

    return (
        <StatCard
            stats={[
                {
                    value: formatNumber(visits.length),
                    label: t('spotDetail.visitStat', { count: visits.length }),
                },
                { value: formatVisitDate(visits[0]), label: t('spotDetail.lastVisit') },
                {
                    value: formatVisitDate(visits[visits.length - 1]),
                    label: t('spotDetail.firstVisit'),
                },
            ]}
        />
    );
}
