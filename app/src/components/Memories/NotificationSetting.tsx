import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppSelector } from '../../store/hooks';
import {
    useGetNotificationPermissionQuery,
    useSetRemindersEnabledMutation,
} from '../../store/reminder.queries';
import { Banner, SwitchItem } from '../ui';
import { useStyles } from './styles';

/** The reminder switch and its denied state, as rows for a `Card`. */
export function NotificationSetting(): ReactElement {
    const { t } = useTranslation();
    const { systemLinks } = useDependencies();
    const styles = useStyles();
    const isEnabled = useAppSelector((state) => state.settings.notifications);
    const { data: permission } = useGetNotificationPermissionQuery();
    const [setRemindersEnabled, { isError }] = useSetRemindersEnabledMutation();

    return (
        <>
            <SwitchItem
                icon="bell-outline"
                title={t('memories.notifications.title')}
                subtitle={t('memories.notifications.subtitle')}
                value={isEnabled && permission !== 'undetermined'}
                onValueChange={setRemindersEnabled}
            />
            {isEnabled && permission === 'denied' && (
                <Banner
                    icon="bell-off-outline"
                    message={t('memories.notifications.denied')}
                    action={{
                        label: t('common.openSettings'),
                        onPress: () => systemLinks.openSettings(),
                    }}
                    style={styles.settingBanner}
                />
            )}
            {isError && (
                <Banner
                    variant="error"
                    message={t('common.saveFailed')}
                    style={styles.settingBanner}
                />
            )}
        </>
    );
}
