import { useTranslation } from 'react-i18next';

import type { Spot } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppDispatch } from '../../store/hooks';
import { patchSpot } from '../../store/journal.thunks';
import { useSnackbar } from '../ui';

export function useToggleFavourite(): (spot: Pick<Spot, 'id' | 'favourite'>) => void {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();

    return (spot) => {
        haptics.playEffect('light');
        dispatch(patchSpot(spot.id, { favourite: !spot.favourite })).catch(() =>
            showSnackbar({ variant: 'error', message: t('common.saveFailed') }),
        );
    };
}
