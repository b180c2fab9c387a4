import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Achievement } from '../../domain/progress/achievements';
import { CHALLENGE_ICONS } from '../../domain/progress/challenges';
import { Medal } from '../Trophies/Medal';
import { Icon, Text } from '../ui';
import { useStyles } from './styles';

interface AchievementEmblemProps {
    achievement: Achievement;
    size: number;
}

export function AchievementEmblem({ achievement, size }: AchievementEmblemProps): ReactElement {
    const styles = useStyles();
    if (achievement.kind === 'trophy') {
        return <Medal tier={achievement.trophy.tier} icon={achievement.trophy.icon} size={size} />;
    }
    return (
        <View
            aria-hidden
            style={[styles.emblemRing, { width: size, height: size, padding: size * 0.08 }]}
        >
            <View
                style={[styles.emblem, achievement.kind === 'worldTier' && styles.worldTierEmblem]}
            >
                {achievement.kind === 'level' ? (
                    <Text
                        variant="display"
                        color="onHighlight"
                        allowFontScaling={false}
                        style={{ fontSize: size * 0.42, lineHeight: size * 0.54 }}
                    >
                        {achievement.level}
                    </Text>
                ) : (
                    <Icon
                        name={
                            achievement.kind === 'worldTier'
                                ? 'forest'
                                : CHALLENGE_ICONS[achievement.challenge.ruleKey]
                        }
                        size={Math.round(size * 0.46)}
                        color="onHighlight"
                    />
                )}
            </View>
        </View>
    );
}
