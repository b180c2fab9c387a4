import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import type { LocateResult } from '../../services/location.service';
import { selectPosition } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location.thunks';
import { Banner, type StyleProps } from '../ui';

/** Requests a position for the nearest-first order, and explains a missing or stale one. */
export function PositionBanner({ style }: StyleProps): ReactElement | null {
    const { t } = useTranslation();
    const { systemLinks } = useDependencies();
    const dispatch = useAppDispatch();
    const hasPosition = useAppSelector(selectPosition) !== null;
    const [status, setStatus] = useState<LocateResult['status'] | 'locating'>('locating');
    const retryAction = { label: t('common.retry'), onPress: () => setStatus('locating') };

    useEffect(() => {
        if (status === 'locating') {
            dispatch(locateDevice()).then(
                (result) => setStatus(result.status),
                () => setStatus('timeout'),
            );
        }
    }, [dispatch, status]);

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
