import type { ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';

import { getActivity } from '../../domain/catalog';
import type { SpotSummary } from '../../domain/types';
import { FamilyCover } from './FamilyCover';
import { MediaImage } from './MediaImage';

interface SpotCoverProps extends Pick<ImageProps, 'style'> {
    spot: Pick<SpotSummary, 'activityId' | 'coverMediaId'>;
}

/** The spot's cover thumbnail, or its family's illustration when that is absent or unreadable. */
export function SpotCover({
    spot: { activityId, coverMediaId },
    style,
}: SpotCoverProps): ReactElement {
    const [failedMediaId, setFailedMediaId] = useState<string | null>(null);
    if (coverMediaId === null || coverMediaId === failedMediaId) {
        return <FamilyCover familyId={getActivity(activityId).familyId} style={style} />;
    }
    return (
        <MediaImage
            mediaId={coverMediaId}
            onError={() => setFailedMediaId(coverMediaId)}
            style={style}
        />
    );
}
