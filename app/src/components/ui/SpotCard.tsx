import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, View } from 'react-native';

import { getActivity } from '../../domain/catalog';
import type { SpotSummary } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { selectNow } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { ActivityLabel } from './ActivityLabel';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Rating } from './Rating';
import { useStyles } from './SpotCard.styles';
import { SpotCover } from './SpotCover';
import { Text } from './Text';
import type { StyleProps } from './types';

interface SpotCardProps
    extends StyleProps, Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    spot: Omit<SpotSummary, 'id' | 'lat' | 'lon' | 'createdAt' | 'lastVisitedAt'>;
    variant?: 'full' | 'compact';
    distanceM?: number | null;
    onPress?: () => void;
    /** Adds the favourite button to the full variant. */
    onToggleFavourite?: () => void;
}

interface SpotCardLabels {
    distance: string | undefined;
    visits: string;
    accessibleName: string;
}

function useSpotCardLabels({ spot, distanceM = null }: SpotCardProps): SpotCardLabels {
    const { t } = useTranslation();
    const { formatDistance } = useFormatters();
    const distance = distanceM === null ? undefined : formatDistance(distanceM);
    const visits =
        spot.visitCount === 0
            ? t('common.noVisits')
            : t('common.visitCount', { count: spot.visitCount });
    const nameParts = [
        spot.name,
        t(getActivity(spot.activityId).nameKey),
        distance && t('common.distanceAway', { distance }),
        spot.rating !== null && t('common.starCount', { count: spot.rating }),
        visits,
    ];
    return { distance, visits, accessibleName: nameParts.filter(Boolean).join(', ') };
}

function FullSpotCard(props: SpotCardProps): ReactElement {
    const { spot, onPress, onToggleFavourite, accessibilityActions, onAccessibilityAction, style } =
        props;
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatNumber, formatRelativeDate } = useFormatters();
    const now = useAppSelector(selectNow);
    const { distance, visits, accessibleName } = useSpotCardLabels(props);

    return (
        <View style={style}>
            <Card
                padded={false}
                aria-label={accessibleName}
                accessibilityActions={accessibilityActions}
                onAccessibilityAction={onAccessibilityAction}
                onPress={onPress}
            >
                <SpotCover spot={spot} style={styles.cover} />
                {spot.mediaCount > 0 && (
                    <Badge
                        variant="overlay"
                        icon="image-multiple"
                        label={formatNumber(spot.mediaCount)}
                        style={styles.mediaBadge}
                    />
                )}
                <View style={styles.body}>
                    <View style={onToggleFavourite && styles.besideFavourite}>
                        <ActivityLabel activityId={spot.activityId} detail={distance} />
                        <Text variant="title" numberOfLines={2}>
                            {spot.name}
                        </Text>
                    </View>
                    <View style={[styles.statistics, styles.spreadStatistics]}>
                        <Rating value={spot.rating} />
                        <Text variant="caption" color="textSecondary">
                            {spot.lastVisitDate === null
                                ? visits
                                : `${visits} · ${formatRelativeDate(spot.lastVisitDate, now)}`}
                        </Text>
                    </View>
                </View>
            </Card>
            {/* A sibling of the card, because screen readers cannot focus a nested button. */}
            {onToggleFavourite && (
                <IconButton
                    variant="plain"
                    icon={spot.favourite ? 'heart' : 'heart-outline'}
                    color={spot.favourite ? 'accent' : 'textSecondary'}
                    label={t(spot.favourite ? 'common.removeFavourite' : 'common.addFavourite')}
                    onPress={onToggleFavourite}
                    style={styles.favouriteButton}
                />
            )}
        </View>
    );
}

function CompactSpotCard(props: SpotCardProps): ReactElement {
    const { spot, onPress, style } = props;
    const styles = useStyles();
    const { distance, visits, accessibleName } = useSpotCardLabels(props);

    return (
        <Card
            padded={false}
            aria-label={onPress && accessibleName}
            onPress={onPress}
            style={[styles.compactCard, style]}
        >
            <SpotCover spot={spot} style={styles.thumbnail} />
            <View style={styles.compactBody}>
                <ActivityLabel activityId={spot.activityId} showFamily={false} detail={distance} />
                <Text variant="title" numberOfLines={1}>
                    {spot.name}
                </Text>
                <View style={styles.statistics}>
                    <Rating value={spot.rating} size={16} />
                    <Text variant="caption" color="textSecondary">
                        {visits}
                    </Text>
                </View>
            </View>
            {onPress && <Icon name="chevron-right" size={22} color="textSecondary" />}
        </Card>
    );
}

export function SpotCard(props: SpotCardProps): ReactElement {
    return props.variant === 'compact' ? (
        <CompactSpotCard {...props} />
    ) : (
        <FullSpotCard {...props} />
    );
}
