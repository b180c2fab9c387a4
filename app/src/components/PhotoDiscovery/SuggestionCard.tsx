import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SuggestionCandidate } from '../../domain/suggestions';
import { useFormatters } from '../../locales/useFormatters';
import { Badge, Button, Card, PressableScale, Text } from '../ui';
import { formatDateRange } from './formatDateRange';
import { PhotoMosaic } from './PhotoMosaic';
import { useStyles } from './SuggestionCard.styles';
import type { SuggestionActions } from './useSuggestionActions';

interface SuggestionCardProps {
    candidate: SuggestionCandidate;
    actions: SuggestionActions;
    onShowMap: () => void;
}

export function SuggestionCard({
    candidate,
    actions,
    onShowMap,
}: SuggestionCardProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const formatters = useFormatters();
    const title = t('common.photoCount', { count: candidate.assetIds.length });
    const dateRange = formatDateRange(candidate.localDates, formatters, t);

    /** Every card has the same buttons, so their accessible names identify the card. */
    function getAccessibleName(action: 'map' | 'dismiss' | 'accept'): string {
        return `${t(`discovery.suggestions.${action}`)}, ${title}, ${dateRange}`;
    }

    return (
        <Card style={styles.card}>
            <View>
                <PhotoMosaic assetIds={candidate.assetIds} />
                <PressableScale
                    aria-label={getAccessibleName('map')}
                    onPress={onShowMap}
                    style={styles.mapButton}
                >
                    <Badge
                        label={t('discovery.suggestions.map')}
                        icon="map-marker"
                        variant="overlay"
                    />
                </PressableScale>
            </View>
            <View style={styles.footer}>
                <View style={styles.texts}>
                    <Text variant="subtitle">{title}</Text>
                    <Text variant="caption" color="textSecondary">
                        {dateRange}
                    </Text>
                </View>
                <View style={styles.buttons}>
                    <Button
                        label={t('discovery.suggestions.dismiss')}
                        aria-label={getAccessibleName('dismiss')}
                        variant="text"
                        size="small"
                        onPress={() => actions.dismissCandidate(candidate)}
                    />
                    <Button
                        label={t('discovery.suggestions.accept')}
                        aria-label={getAccessibleName('accept')}
                        size="small"
                        onPress={() => actions.acceptCandidate(candidate)}
                    />
                </View>
            </View>
        </Card>
    );
}
