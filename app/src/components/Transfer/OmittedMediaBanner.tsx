import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OmittedMedia } from '../../domain/backup/omittedMedia';
import { Banner } from '../ui';

const MAX_LISTED_SPOT_COUNT = 5;

interface OmittedMediaBannerProps {
    omittedMedia: OmittedMedia;
    /** Says what happens to the rest of the journal. */
    message?: string;
}

export function OmittedMediaBanner({
    omittedMedia: { mediaCount, spotNames },
    message,
}: OmittedMediaBannerProps): ReactElement {
    const { t } = useTranslation();
    const listedNames =
        spotNames.length > MAX_LISTED_SPOT_COUNT
            ? [...spotNames.slice(0, MAX_LISTED_SPOT_COUNT), '…']
            : spotNames;
    const spotList = t('transfer.omittedMedia.spots', { spotNames: listedNames.join(', ') });
    return (
        <Banner
            icon="image-broken-variant"
            title={t('transfer.omittedMedia.title', { count: mediaCount })}
            message={message ? `${spotList}\n${message}` : spotList}
        />
    );
}
