import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetWorldQuery } from '../../store/world.queries';
import { ErrorState, Screen, ScreenHeader } from '../ui';
import { SkyGradient } from './SkyGradient';
import { useStyles } from './styles';
import { useAtmosphere } from './useAtmosphere';
import { WorldLoading } from './WorldLoading';
import { WorldView } from './WorldView';

export function WorldScreen(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const atmosphere = useAtmosphere();
    const { data: world, isError, refetch } = useGetWorldQuery();

    if (isError) {
        return (
            <Screen scrollable header={<ScreenHeader title={t('world.title')} />}>
                <ErrorState message={t('world.loadFailed')} onRetry={refetch} />
            </Screen>
        );
    }
    return (
        <View style={styles.screen}>
            <SkyGradient atmosphere={atmosphere} />
            {world ? (
                <WorldView world={world} atmosphere={atmosphere} />
            ) : (
                <WorldLoading atmosphere={atmosphere} />
            )}
        </View>
    );
}
