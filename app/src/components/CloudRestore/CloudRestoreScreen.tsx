import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { useGetCloudBackupsQuery } from '../../store/backup.queries';
import { selectAccountEmail, selectIsSignedIn } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';
import { EmptyState, ErrorState, Footnote, LoadingState, Screen, ScreenHeader } from '../ui';
import { SnapshotPicker } from './SnapshotPicker';

export function CloudRestoreScreen({ navigation }: RootScreenProps<'CloudRestore'>): ReactElement {
    const { t } = useTranslation();
    const email = useAppSelector(selectAccountEmail);
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const { data: backups, error, isFetching, refetch } = useGetCloudBackupsQuery();
    const isLocked = error?.code === 'premiumRequired';
    const header = <ScreenHeader title={t('backup.cloud.title')} onBack={navigation.goBack} />;

    useEffect(() => {
        if (isLocked) {
            navigation.navigate('Premium', { reason: 'backup' });
        }
    }, [isLocked, navigation]);

    function openSignIn(): void {
        navigation.replace('SignIn', { next: 'restore' });
    }

    function renderState(): ReactElement {
        const changeAccountAction = { label: t('backup.cloud.otherAddress'), onPress: openSignIn };
        if (!isSignedIn) {
            return (
                <EmptyState
                    icon="account-lock-outline"
                    title={t('backup.sessionExpired')}
                    message={t('backup.errors.signInRequired')}
                    primaryAction={{
                        label: t('account.signIn'),
                        icon: 'login',
                        onPress: openSignIn,
                    }}
                />
            );
        }
        if (isFetching) {
            return <LoadingState label={t('backup.cloud.loading')} />;
        }
        if (isLocked) {
            return (
                <EmptyState
                    icon="crown-outline"
                    title={t('backup.cloud.lockedTitle')}
                    message={t('backup.errors.premiumRequired')}
                    primaryAction={{
                        label: t('common.unlockPremium'),
                        onPress: () => navigation.navigate('Premium', { reason: 'backup' }),
                    }}
                    secondaryAction={changeAccountAction}
                />
            );
        }
        if (error) {
            const code = error.code === 'unreachable' ? 'unreachable' : 'serverUnavailable';
            return (
                <ErrorState
                    title={t('backup.cloud.loadFailed')}
                    message={t(`backup.errors.${code}`)}
                    onRetry={refetch}
                />
            );
        }
        return (
            <EmptyState
                icon="cloud-off-outline"
                title={t('backup.cloud.emptyTitle')}
                message={t('backup.cloud.emptyMessage', { email })}
                primaryAction={{
                    label: t('backup.cloud.checkAgain'),
                    icon: 'refresh',
                    onPress: refetch,
                }}
                secondaryAction={changeAccountAction}
            />
        );
    }

    return isSignedIn && !isLocked && backups?.snapshots.length ? (
        <SnapshotPicker header={header} backups={backups} />
    ) : (
        <Screen scrollable header={header}>
            {renderState()}
            {isLocked && <Footnote text={t('backup.cloud.archiveHint')} />}
        </Screen>
    );
}
