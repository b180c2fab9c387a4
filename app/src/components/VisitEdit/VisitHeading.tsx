import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCoverMediaId } from '../../domain/spotMedia';
import type { SpotDetail } from '../../domain/types';
import type { VisitFormValues } from '../../domain/visitForm';
import { SpotCover, Text } from '../ui';
import { useStyles } from './styles';

interface VisitHeadingProps {
    detail: SpotDetail;
    visitId: string | null;
}

/** Names the spot and the visit's chronological number, which follows the chosen date. */
export function VisitHeading({ detail, visitId }: VisitHeadingProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const visitedAt = useWatch<VisitFormValues, 'visitedAt'>({ name: 'visitedAt' });
    const earlierVisits = detail.visits.filter(
        (visit) => visit.id !== visitId && visit.visitedAt < visitedAt,
    );

    return (
        <View style={styles.row}>
            <SpotCover
                spot={{ ...detail.spot, coverMediaId: getCoverMediaId(detail) }}
                style={styles.cover}
            />
            <View style={styles.texts}>
                <Text variant="subtitle" numberOfLines={2}>
                    {detail.spot.name}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {t('visitEdit.number', { count: earlierVisits.length + 1, ordinal: true })}
                </Text>
            </View>
        </View>
    );
}
