import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { BackupError } from '../../domain/backup/backupError';
import { useFormatters } from '../../locales/useFormatters';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { describeTransferError } from '../Transfer/describeTransferError';

const RECENT_DAY_KEYS: Partial<Record<number, 'today' | 'yesterday'>> = {
    0: 'today',
    1: 'yesterday',
};
const MIN_DISPLAYED_BYTE_COUNT = 1e6;

interface BackupTexts {
    /** Gives "Today at 8:12" or "3 Oct 2026 at 8:12". */
    formatInstant: (instant: number) => string;
    describeError: (error: unknown) => string;
}

export function useBackupTexts(): BackupTexts {
    const { t } = useTranslation();
    const { formatDate, formatByteCount } = useFormatters();
    const now = useAppSelector(selectNow);

    function formatInstant(instant: number): string {
        const key = RECENT_DAY_KEYS[differenceInCalendarDays(now, instant)] ?? 'earlier';
        return t(`backup.time.${key}`, {
            date: formatDate(instant, 'medium'),
            time: formatDate(instant, 'time'),
        });
    }

    function describeError(error: unknown): string {
        if (!(error instanceof BackupError)) {
            return describeTransferError(t, error);
        }
        const {
            spotName,
            retryAfterMs = millisecondsInMinute,
            requiredByteCount = 0,
        } = error.details;
        return t(`backup.errors.${error.code}`, {
            spotName,
            minuteCount: Math.ceil(retryAfterMs / millisecondsInMinute),
            size: formatByteCount(Math.max(requiredByteCount, MIN_DISPLAYED_BYTE_COUNT)),
        });
    }

    return { formatInstant, describeError };
}
