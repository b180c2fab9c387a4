import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { selectPosition } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Banner, type StyleProps } from '../ui';
import { useLocateRequest } from './useLocateRequest';

/** Requests a position for the nearest-first order, and explains a missing or stale one. */
export function PositionBanner({ style }: StyleProps): ReactElement | null {
    const { t } = useTranslation();
    const { systemLinks } = useDependencies();
    const hasPosition = useAppSelector(selectPosition) !== null;
    const { status, retryRequest } = useLocateRequest();
    const retryAction = { label: t('common.retry'), onPress: retryRequest };

    if (hasPosition) {
        const isStale = status === 'servicesOff' || status === 'timeout';
        return isStale ? (
            <Banner message={t('spotList.position.stale')} action={retryAction} style={style} />
        ) : null;
    }
    switch (status) {
        case 'locating':
            return (
                <Banner
                    variant="info"
                    icon="crosshairs-gps"
                    message={t('spotList.position.locating')}
                    style={style}
                />
            );
        case 'denied':
            return (
                <Banner
                    icon="crosshairs-off"
                    message={t('spotList.position.denied')}
                    action={{
                        label: t('common.openSettings'),
                        onPress: () => void systemLinks.openSettings(),
                    }}
                    style={style}
                />
            );
        case 'servicesOff':
            return (
                <Banner
                    icon="crosshairs-off"
                    message={t('spotList.position.servicesOff')}
                    action={retryAction}
                    style={style}
                />
            );
        default:
            return (
                <Banner
                    message={t('spotList.position.unavailable')}
                    action={retryAction}
                    style={style}
                />
            );
    }
}
