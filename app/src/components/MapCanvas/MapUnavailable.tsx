import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type LabeledAction } from '../ui';

/** Replaces an interactive map in an Android build without a Google Maps key. */
export function MapUnavailable({ action }: { action: LabeledAction }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="map-marker-off"
            title={t('map.unavailable.title')}
            message={t('map.unavailable.message')}
            primaryAction={action}
        />
    );
}
