import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnlocked } from '../../domain/progress/trophies';
import { useGetTrophiesQuery } from '../../store/progress.queries';
import { ErrorState, LoadingState, Screen, ScreenHeader, Text } from '../ui';
import { useStyles } from './styles';
import { TrophyCollection } from './TrophyCollection';

export function TrophiesScreen(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { data: trophies, isError, refetch } = useGetTrophiesQuery();

    function renderContent(): ReactElement {
        if (isError) {
            return <ErrorState onRetry={refetch} />;
        }
        return trophies ? <TrophyCollection trophies={trophies} /> : <LoadingState />;
    }

    const header = (
        <ScreenHeader title={t('trophies.title')} onBack={navigation.goBack}>
            {trophies && (
                <View accessible style={styles.unlockedCount}>
                    <Text variant="title">{trophies.filter(isUnlocked).length}</Text>
                    <Text variant="caption" color="textSecondary">
                        {t('trophies.ofTotal', { totalCount: trophies.length })}
                    </Text>
                </View>
            )}
        </ScreenHeader>
    );
    return (
        <Screen header={header} padded={false}>
            {renderContent()}
        </Screen>
    );
}
