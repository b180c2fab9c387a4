import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWorldQuery } from '../../store/world.queries';
import { ErrorState, LoadingState, Screen, ScreenHeader } from '../ui';
import { WorldView } from './WorldView';

export function WorldScreen(): ReactElement {
    const { t } = useTranslation();
    const { data: world, isError, refetch } = useGetWorldQuery();

    if (world && !isError) {
        return <WorldView world={world} />;
    }
    return (
        <Screen scrollable header={<ScreenHeader title={t('world.title')} />}>
            {isError ? (
                <ErrorState message={t('world.loadFailed')} onRetry={refetch} />
            ) : (
                <LoadingState label={t('world.loading')} />
            )}
        </Screen>
    );
}
