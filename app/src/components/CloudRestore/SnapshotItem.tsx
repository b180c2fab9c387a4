import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../locales/useFormatters';
import type { SnapshotSummary } from '../../services/backup.service';
import { useBackupTexts } from '../Backup/useBackupTexts';
import { IconTile, ListItem } from '../ui';

interface SnapshotItemProps {
    snapshot: SnapshotSummary;
    isLatest: boolean;
    selected: boolean;
    disabled: boolean;
    onPress: () => void;
}

export function SnapshotItem({
    snapshot,
    isLatest,
    ...itemProps
}: SnapshotItemProps): ReactElement {
    const { t } = useTranslation();
    const { formatByteCount } = useFormatters();
    const { formatInstant } = useBackupTexts();
    const details = [
        t('common.spotCount', { count: snapshot.spotCount }),
        t('common.visitCount', { count: snapshot.visitCount }),
        ...(snapshot.mediaCount > 0 ? [formatByteCount(snapshot.mediaByteCount)] : []),
    ];
    return (
        <ListItem
            leading={
                isLatest ? (
                    <IconTile icon="cloud-check" />
                ) : (
                    <IconTile icon="history" variant="muted" />
                )
            }
            overline={isLatest ? t('backup.cloud.latest') : undefined}
            title={formatInstant(snapshot.createdAt)}
            subtitle={details.join(' · ')}
            {...itemProps}
        />
    );
}
