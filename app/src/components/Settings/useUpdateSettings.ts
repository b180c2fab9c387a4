import { useTranslation } from 'react-i18next';

import type { Settings } from '../../domain/settings';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settings.thunks';
import { useSnackbar } from '../ui';

/** Returns a function that saves settings and shows a snackbar when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const dispatch = useAppDispatch();

    return (changes) => {
        dispatch(updateSettings(changes)).catch(() =>
            showSnackbar({ variant: 'error', message: t('common.saveFailed') }),
        );
    };
}
