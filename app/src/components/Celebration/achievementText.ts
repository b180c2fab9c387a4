import type { TFunction } from 'i18next';

import type { Achievement } from '../../domain/progress/achievements';
import { CHALLENGE_XP } from '../../domain/progress/challenges';
import { TIER_START_VISIT_DAYS } from '../../domain/progress/worldTier';
import { getTrophyDescription, getTrophyName } from '../Trophies/trophyText';

interface AchievementText {
    overline: string;
    title: string;
    message: string | null;
}

export function describeAchievement(t: TFunction, achievement: Achievement): AchievementText {
    switch (achievement.kind) {
        case 'trophy':
            return {
                overline: t(`trophies.celebration.trophy.${achievement.trophy.tier}`),
                title: getTrophyName(t, achievement.trophy),
                message: getTrophyDescription(t, achievement.trophy),
            };
        case 'level':
            return {
                overline: t('trophies.celebration.level'),
                title: t('profile.level', { level: achievement.level }),
                message: t('trophies.celebration.levelMessage'),
            };
        case 'worldTier':
            return {
                overline: t('trophies.celebration.worldTier'),
                title: t(`world.tierNames.${achievement.worldTier}`),
                message: t('trophies.celebration.worldTierMessage', {
                    tier: achievement.worldTier,
                    dayCount: TIER_START_VISIT_DAYS[achievement.worldTier],
                }),
            };
        case 'challenge': {
            const { period, ruleKey, target } = achievement.challenge;
            return {
                overline: t(`challenges.completedTitles.${period}`),
                title: t(`challenges.rules.${ruleKey}`, { count: target }),
                message: t('common.xpGain', { xp: CHALLENGE_XP[period] }),
            };
        }
    }
}

/** Describes a single achievement, or summarizes several. */
export function describeCelebration(
    t: TFunction,
    achievements: readonly Achievement[],
): AchievementText {
    if (achievements.length === 1) {
        return describeAchievement(t, achievements[0]);
    }
    return {
        overline: t('trophies.celebration.summary'),
        title: t('trophies.celebration.rewardCount', { count: achievements.length }),
        message: null,
    };
}
