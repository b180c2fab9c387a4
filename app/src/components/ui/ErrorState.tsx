import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { StyleProps } from './types';

interface ErrorStateProps extends StyleProps {
    title?: string;
    message?: string;
    onRetry: () => void;
}

export function ErrorState({ title, message, onRetry, style }: ErrorStateProps): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="alert-outline"
            families={['cave', 'peaks', 'heritage']}
            title={title ?? t('common.errorTitle')}
            message={message ?? t('common.errorMessage')}
            primaryAction={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
            style={style}
        />
    );
}
