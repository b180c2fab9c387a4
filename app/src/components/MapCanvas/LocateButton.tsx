import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateDistanceM } from '../../domain/geo';
import type { Coordinates } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { LocateResult } from '../../services/location.service';
import { selectPosition } from '../../store/device.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location.thunks';
import { IconButton, useSnackbar } from '../ui';

/** A new fix nearer than this to the known position does not move the map a second time. */
const CORRECTION_THRESHOLD_M = 100;

interface LocateButtonProps {
    onLocate: (position: Coordinates) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
    const { t } = useTranslation();
    const { systemLinks } = useDependencies();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();
    const knownPosition = useAppSelector(selectPosition);
    const [isLocating, setIsLocating] = useState(false);

    function handleResult(result: LocateResult): void {
        if (result.status !== 'located') {
            const settingsAction = {
                label: t('common.openSettings'),
                onPress: () => void systemLinks.openSettings(),
            };
            showSnackbar({
                variant: 'info',
                icon: 'crosshairs-off',
                message: t(`spotEdit.here.${result.status}.title`),
                action: result.status === 'denied' ? settingsAction : undefined,
            });
        } else if (
            !knownPosition ||
            calculateDistanceM(knownPosition, result.fix) > CORRECTION_THRESHOLD_M
        ) {
            onLocate(result.fix);
        }
    }

    function locateUser(): void {
        if (knownPosition) {
            onLocate(knownPosition);
        }
        if (!isLocating) {
            setIsLocating(true);
            void dispatch(locateDevice())
                .then(handleResult, () => handleResult({ status: 'timeout' }))
                .finally(() => setIsLocating(false));
        }
    }

    return (
        <IconButton
            icon={isLocating ? 'crosshairs-question' : 'crosshairs-gps'}
            label={t('map.locate')}
            variant="inverse"
            floating
            onPress={locateUser}
        />
    );
}
