import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Achievement } from '../../domain/progress/achievements';
import { Text } from '../ui';
import { AchievementEmblem } from './AchievementEmblem';
import { describeAchievement } from './achievementText';
import { useStyles } from './styles';

export function AchievementList({
    achievements,
}: {
    achievements: readonly Achievement[];
}): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View role="list" style={styles.panel}>
            {achievements.map((achievement, index) => {
                const { overline, title, message } = describeAchievement(t, achievement);
                return (
                    <View key={index} accessible role="listitem" style={styles.listItem}>
                        <AchievementEmblem achievement={achievement} size={48} />
                        <View style={styles.listItemText}>
                            <Text variant="subtitle" color="onInverseSurface">
                                {title}
                            </Text>
                            <Text variant="caption" color="inversePrimary">
                                {achievement.kind === 'trophy' ? message : overline}
                            </Text>
                        </View>
                    </View>
                );
            })}
        </View>
    );
}
