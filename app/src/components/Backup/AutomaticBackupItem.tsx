import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCanUseBackup } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';
import { useUpdateSettings } from '../Settings/useUpdateSettings';
import { SwitchItem } from '../ui';

export function AutomaticBackupItem(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const updateSettings = useUpdateSettings();
    const canUseBackup = useAppSelector(selectCanUseBackup);
    const isEnabled = useAppSelector((state) => state.settings.automaticBackup);

    function changeValue(automaticBackup: boolean): void {
        if (canUseBackup || !automaticBackup) {
            updateSettings({ automaticBackup });
        } else {
            navigation.navigate('Premium', { reason: 'backup' });
        }
    }

    return (
        <SwitchItem
            icon="autorenew"
            title={t('backup.automatic.title')}
            subtitle={t(
                isEnabled && !canUseBackup
                    ? 'backup.automatic.paused'
                    : 'backup.automatic.subtitle',
            )}
            value={isEnabled}
            onValueChange={changeValue}
        />
    );
}
