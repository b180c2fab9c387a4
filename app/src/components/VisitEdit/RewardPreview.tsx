import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toLocalDate } from '../../domain/dates';
import { calculatePhotoXp, VISIT_XP } from '../../domain/progress/xp';
import { predictVisitEffect, type VisitFormValues } from '../../domain/visitForm';
import { useAppSelector } from '../../store/hooks';
import { useGetProgressQuery } from '../../store/progress.queries';
import { selectToday } from '../../store/selectors';
import { Badge, Card, Icon, Text } from '../ui';
import { useStyles } from './styles';

/** What saving a new visit earns. */
export function RewardPreview(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const { data: progress } = useGetProgressQuery();
    const visitedAt = useWatch<VisitFormValues, 'visitedAt'>({ name: 'visitedAt' });
    const photoXp = calculatePhotoXp(useWatch<VisitFormValues, 'media'>({ name: 'media' }));
    const effect = useMemo(
        () => progress && predictVisitEffect(progress.visitDates, toLocalDate(visitedAt), today),
        [progress, visitedAt, today],
    );
    const affectsStreak = effect?.kind === 'startsStreak' || effect?.kind === 'extendsStreak';

    return (
        <Card variant="muted" padded={false} style={[styles.row, styles.preview]}>
            <Icon
                name={affectsStreak ? 'fire' : 'sprout'}
                color={affectsStreak ? 'accent' : 'secondary'}
            />
            <View style={styles.texts}>
                {effect && (
                    <Text variant="label">
                        {t(`visitEdit.effects.${effect.kind}`, { weekCount: effect.weekCount })}
                    </Text>
                )}
                <Text variant="caption" color="textSecondary">
                    {t(photoXp > 0 ? 'visitEdit.visitAndPhotoXp' : 'visitEdit.visitXp', {
                        visitXp: VISIT_XP,
                        photoXp,
                    })}
                </Text>
            </View>
            <Badge
                variant="highlight"
                label={t('common.xpGain', { xp: VISIT_XP + photoXp })}
                style={styles.xpBadge}
            />
        </Card>
    );
}
