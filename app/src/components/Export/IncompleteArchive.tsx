import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OmittedMedia } from '../../domain/backup/omittedMedia';
import { OmittedMediaBanner } from '../Transfer/OmittedMediaBanner';
import { useTransferTask } from '../Transfer/useTransferTask';
import { Banner, Button, EmptyState, Screen } from '../ui';

interface IncompleteArchiveProps {
    header: ReactNode;
    omittedMedia: OmittedMedia;
    onShare: () => Promise<void>;
}

/** Not a dialog, because iOS dismisses a share sheet together with the modal that presents it. */
export function IncompleteArchive({
    header,
    omittedMedia,
    onShare,
}: IncompleteArchiveProps): ReactElement {
    const { t } = useTranslation();
    const { progress, error, runTask } = useTransferTask();
    const footer = (
        <>
            {error !== null && <Banner variant="error" message={t('transfer.export.failed')} />}
            <Button
                icon="tray-arrow-up"
                label={t('transfer.omittedMedia.exportConfirm')}
                loading={progress !== null}
                onPress={() => runTask(onShare)}
            />
        </>
    );
    return (
        <Screen scrollable header={header} footer={footer}>
            <OmittedMediaBanner omittedMedia={omittedMedia} />
            <EmptyState
                icon="archive-outline"
                title={t('transfer.omittedMedia.exportTitle')}
                message={t('transfer.omittedMedia.exportMessage')}
            />
        </Screen>
    );
}
