import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { startBackup } from '../../store/backup.thunks';
import { useAppDispatch } from '../../store/hooks';
import { useSnackbar } from '../ui';

/** Returns a function that runs a backup and presents its outcome. */
export function useManualBackup(onConflict: () => void): (replacedEtag?: string) => Promise<void> {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const { showSnackbar } = useSnackbar();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();

    return async (replacedEtag) => {
        const outcome = await dispatch(startBackup(replacedEtag));
        if (outcome === 'cancelled') {
            return;
        }
        if (outcome === 'completed') {
            haptics.playEffect('success');
            showSnackbar({ message: t('backup.done') });
        } else if (!navigation.isFocused()) {
            // The user has left Settings, where the card shows the cause.
            showSnackbar({ variant: 'error', message: t('backup.failed') });
        } else if (outcome === 'premiumRequired') {
            navigation.navigate('Premium', { reason: 'backup' });
        } else if (outcome === 'conflict') {
            onConflict();
        }
    };
}
