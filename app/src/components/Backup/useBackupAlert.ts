import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsAutomaticBackupBlocked } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';
import { useSnackbar } from '../ui';

/** Reports a blocked automatic backup once per launch, since users rarely open Settings. */
export function useBackupAlert(): void {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const navigation = useNavigation();
    const isBlocked = useAppSelector(selectIsAutomaticBackupBlocked);
    const hasAlertedRef = useRef(false);

    useEffect(() => {
        if (isBlocked && navigation.isFocused() && !hasAlertedRef.current) {
            hasAlertedRef.current = true;
            showSnackbar({
                variant: 'error',
                message: t('backup.automatic.blocked'),
                action: {
                    label: t('settings.title'),
                    onPress: () => navigation.navigate('Settings'),
                },
            });
        }
    }, [isBlocked, navigation, showSnackbar, t]);
}
