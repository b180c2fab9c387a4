import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../services/import.service';
import { EmptyState } from '../ui';

interface ImportSuccessProps {
    result: ImportResult;
    onShowSpots: () => void;
    onChooseFile: () => void;
}

export function ImportSuccess({
    result,
    onShowSpots,
    onChooseFile,
}: ImportSuccessProps): ReactElement {
    const { t } = useTranslation();
    const counts = [
        result.spotCount > 0 && t('common.spotCount', { count: result.spotCount }),
        result.visitCount > 0 && t('common.visitCount', { count: result.visitCount }),
    ];
    return (
        <EmptyState
            title={t('transfer.import.doneTitle')}
            message={counts.filter(Boolean).join(' · ')}
            primaryAction={{ label: t('transfer.import.showSpots'), onPress: onShowSpots }}
            secondaryAction={{
                label: t('transfer.import.chooseAnotherFile'),
                onPress: onChooseFile,
            }}
        />
    );
}
