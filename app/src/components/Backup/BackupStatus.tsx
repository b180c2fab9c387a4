import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings.slice';
import { PanelHeader } from './PanelHeader';
import { useBackupTexts } from './useBackupTexts';

export function BackupStatus(): ReactElement {
    const { t } = useTranslation();
    const { formatInstant } = useBackupTexts();
    const { lastBackupAt, lastBackupSpotCount, journalChangedAt } = useAppSelector(selectSettings);
    if (lastBackupAt === null) {
        return (
            <PanelHeader
                icon="cloud-off-outline"
                title={t('backup.status.none')}
                subtitle={t('backup.status.onlyHere')}
            />
        );
    }
    const isCurrent = journalChangedAt === null;
    const spotCount = t('common.spotCount', { count: lastBackupSpotCount ?? 0 });
    return (
        <PanelHeader
            icon={isCurrent ? 'cloud-check' : 'cloud-clock'}
            title={t(isCurrent ? 'backup.status.current' : 'backup.status.changed')}
            subtitle={`${formatInstant(lastBackupAt)} · ${spotCount}`}
        />
    );
}
