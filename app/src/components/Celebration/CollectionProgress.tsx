import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnlocked, TROPHIES } from '../../domain/progress/trophies';
import { useGetTrophiesQuery } from '../../store/progress.queries';
import { ProgressBar, Text } from '../ui';
import { useStyles } from './styles';

export function CollectionProgress(): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: trophies } = useGetTrophiesQuery();
    const unlockedCount = trophies?.filter(isUnlocked).length ?? 0;
    const title = t('trophies.celebration.collection');
    return (
        <View style={styles.panel}>
            <View style={styles.collectionHeader}>
                <Text variant="label" color="onInverseSurface">
                    {title}
                </Text>
                {trophies && (
                    <Text variant="caption" color="inversePrimary">
                        {t('trophies.celebration.collectionCount', {
                            unlockedCount,
                            totalCount: TROPHIES.length,
                        })}
                    </Text>
                )}
            </View>
            <ProgressBar
                variant="highlight"
                progress={unlockedCount / TROPHIES.length}
                label={title}
            />
        </View>
    );
}
