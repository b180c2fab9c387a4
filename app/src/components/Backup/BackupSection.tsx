import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { selectIsSignedIn } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';
import { Card, Divider, SectionHeader } from '../ui';
import { AutomaticBackupItem } from './AutomaticBackupItem';
import { BackupPanel } from './BackupPanel';
import { SignedOutPanel } from './SignedOutPanel';
import { SignOutItem } from './SignOutItem';

/** The backup section of Settings. A build without a server has none. */
export function BackupSection(): ReactElement | null {
    const { t } = useTranslation();
    const { config } = useDependencies();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    if (config.apiUrl === null) {
        return null;
    }
    return (
        <>
            <SectionHeader size="small" title={t('backup.title')} />
            <Card padded={false}>
                {isSignedIn ? (
                    <>
                        <BackupPanel />
                        <Divider />
                        <AutomaticBackupItem />
                        <Divider inset />
                        <SignOutItem />
                    </>
                ) : (
                    <SignedOutPanel />
                )}
            </Card>
        </>
    );
}
