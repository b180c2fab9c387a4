import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../ui';

/** Shown when the database cannot be opened. It renders without the store and the navigator. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen scrollable>
            <ErrorState
                title={t('common.startupError.title')}
                message={t('common.startupError.message')}
                onRetry={onRetry}
            />
        </Screen>
    );
}
