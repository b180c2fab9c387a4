import { useTranslation } from 'react-i18next';

import { getActivity } from '../../domain/catalog';
import { countElapsedYears, type MemoryDetail } from '../../domain/progress/memories';
import type { LocalDate } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { useAppTheme } from '../../theme';
import type { IconName } from '../ui';

interface MemoryText {
    icon: IconName;
    iconTint: string;
    overline: string;
    title: string;
    message: string;
}

export function useMemoryText(
    { kind, date, spot, visit }: MemoryDetail,
    today: LocalDate,
): MemoryText {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { colors, familyColors } = useAppTheme();

    if (kind === 'anniversary' && visit !== null) {
        const count = countElapsedYears(visit.localDate, today);
        return {
            icon: 'history',
            iconTint: colors.secondary,
            overline:
                date === today
                    ? t('memories.anniversary.today', { count })
                    : t('memories.anniversary.earlier', {
                          count,
                          date: formatDate(visit.localDate, 'dayShortMonth'),
                      }),
            title: spot.name,
            message:
                visit.note === null
                    ? t('memories.anniversary.message', { date: formatDate(visit.localDate) })
                    : t('memories.quotation', { text: visit.note }),
        };
    }
    if (kind === 'seasonal') {
        const activity = getActivity(spot.activityId);
        return {
            icon: activity.icon,
            iconTint: familyColors[activity.familyId],
            overline: t('memories.seasonal.label'),
            title: t(activity.nameKey),
            message: t('memories.seasonal.message', {
                month: formatDate(date, 'month'),
                spotName: spot.name,
            }),
        };
    }
    return {
        icon: 'heart',
        iconTint: colors.accent,
        overline: t('memories.neglected.label'),
        title: spot.name,
        message:
            visit === null
                ? t('memories.neglected.neverVisited')
                : t('memories.neglected.message', { date: formatDate(visit.localDate) }),
    };
}
