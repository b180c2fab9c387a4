import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MEDIA_PER_SPOT, MAX_VIDEO_DURATION_S } from '../../domain/validation';
import type { MediaRejection } from '../../services/mediaFile.service';
import { Banner } from '../ui';

const MAX_NAME_COUNT = 8;

function formatNames(rejections: MediaRejection[]): string {
    const names = rejections.slice(0, MAX_NAME_COUNT).map((rejection) => rejection.fileName);
    return (rejections.length > MAX_NAME_COUNT ? [...names, '…'] : names).join(', ');
}

/** Names the items that were not added, on one line per reason. */
export function RejectionBanner({ rejections }: { rejections: MediaRejection[] }): ReactElement {
    const { t } = useTranslation();
    const reasons = [...new Set(rejections.map((rejection) => rejection.reason))];
    const lines = reasons.map((reason) =>
        t(`media.rejections.${reason}`, {
            minutes: MAX_VIDEO_DURATION_S / 60,
            limit: MAX_MEDIA_PER_SPOT,
            names: formatNames(rejections.filter((rejection) => rejection.reason === reason)),
        }),
    );
    return (
        <Banner
            title={t('media.rejectedCount', { count: rejections.length })}
            message={lines.join('\n')}
        />
    );
}
