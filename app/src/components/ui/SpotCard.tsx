import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, View } from 'react-native';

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

function formatVisitCount(t: TFunction, count: number): string {
    return count === 0 ? t('common.noVisits') : t('common.visitCount', { count });
}

/** The name precedes the activity for screen readers, and is displayed below it. */
function SpotHeading({
    spot,
    variant,
    distanceM = null,
    onToggleFavourite,
}: SpotCardProps): ReactElement {
    const styles = useStyles();
    const { formatDistance } = useFormatters();
    const isCompact = variant === 'compact';
    return (
        <View style={[styles.heading, onToggleFavourite && styles.besideFavourite]}>
            <Text variant="title" numberOfLines={isCompact ? 1 : 2}>
                {spot.name}
            </Text>
            <ActivityLabel
                activityId={spot.activityId}
                showFamily={!isCompact}
                detail={distanceM === null ? undefined : formatDistance(distanceM)}
            />
        </View>
    );
}

function FullSpotCard(props: SpotCardProps): ReactElement {
    const { spot, onPress, onToggleFavourite, accessibilityActions, onAccessibilityAction, style } =
        props;
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatNumber, formatRelativeDate } = useFormatters();
    const now = useAppSelector(selectNow);
    const visits = formatVisitCount(t, spot.visitCount);

    return (
        <View style={style}>
            <Card
                padded={false}

                accessibilityActions={accessibilityActions}
                onAccessibilityAction={onAccessibilityAction}
                onPress={onPress}
            >
                <SpotCover spot={spot} style={styles.cover} />
                {spot.mediaCount > 0 && (
                    <View aria-hidden style={styles.mediaBadge}>
                        <Badge
                            variant="overlay"
                            icon="image-multiple"
                            label={formatNumber(spot.mediaCount)}
                        />
                    </View>
                )}
                <View style={styles.body}>
                    <SpotHeading {...props} />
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
    const { t } = useTranslation();

    return (
        <Card
            padded={false}

            onPress={onPress}
            style={[styles.compactCard, style]}
        >
            <SpotCover spot={spot} style={styles.thumbnail} />
            <View style={styles.compactBody}>
                <SpotHeading {...props} />
                <View style={styles.statistics}>
                    <Rating value={spot.rating} size={16} />
                    <Text variant="caption" color="textSecondary">
                        {formatVisitCount(t, spot.visitCount)}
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
