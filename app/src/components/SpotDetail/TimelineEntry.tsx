import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Media, Visit } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { getMediaLabel } from '../MediaField/mediaLabel';
import { MediaThumbnail } from '../MediaField/MediaThumbnail';
import { Badge, Icon, PressableScale, Text } from '../ui';
import { useStyles } from './Timeline.styles';

const MAX_THUMBNAIL_COUNT = 4;

interface VisitThumbnailsProps {
    media: Media[];
    dateText: string;
    onOpenMedia: (mediaId: string) => void;
}

interface TimelineEntryProps extends Omit<VisitThumbnailsProps, 'dateText'> {
    visit: Visit;
    isFirst: boolean;
    isLast: boolean;
    onEdit: () => void;
}

function VisitThumbnails({ media, dateText, onOpenMedia }: VisitThumbnailsProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const overflowIndex = media.length > MAX_THUMBNAIL_COUNT ? MAX_THUMBNAIL_COUNT - 1 : null;
    const overflowText = `+${media.length - MAX_THUMBNAIL_COUNT + 1}`;

    return (
        <View style={styles.thumbnails}>
            {media.slice(0, MAX_THUMBNAIL_COUNT).map((item, index) => (
                <PressableScale
                    key={item.id}
                    aria-label={[
                        dateText,
                        getMediaLabel(t, media, index),
                        index === overflowIndex && overflowText,
                    ]
                        .filter(Boolean)
                        .join(', ')}
                    onPress={() => onOpenMedia(item.id)}
                    style={styles.thumbnail}
                >
                    <MediaThumbnail file={item} />
                    {index === overflowIndex && (
                        <View style={styles.overflow}>
                            <Text variant="subtitle" color="onImage">
                                {overflowText}
                            </Text>
                        </View>
                    )}
                </PressableScale>
            ))}
        </View>
    );
}

export function TimelineEntry({
    visit,
    media,
    isFirst,
    isLast,
    onEdit,
    onOpenMedia,
}: TimelineEntryProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const dateText = useFormatters().formatDate(visit.localDate);

    return (
        <View style={styles.entry}>
            <View style={styles.rail}>
                <View style={[styles.dot, isFirst && styles.newestDot]} />
                {!isLast && <View style={styles.line} />}
            </View>
            <View style={styles.content}>
                <PressableScale
                    accessibilityHint={t('visitEdit.editTitle')}
                    hitSlop={{ top: 12, bottom: 12 }}
                    onPress={onEdit}
                >
                    <View style={styles.titleRow}>
                        <Text variant="subtitle" style={styles.date}>
                            {dateText}
                        </Text>
                        {visit.xpAwarded > 0 && (
                            <Badge label={t('common.xpGain', { xp: visit.xpAwarded })} />
                        )}
                        <Icon name="pencil-outline" size={16} color="textSecondary" />
                    </View>
                    {visit.note ? <Text color="textSecondary">{visit.note}</Text> : null}
                </PressableScale>
                {media.length > 0 && (
                    <VisitThumbnails media={media} dateText={dateText} onOpenMedia={onOpenMedia} />
                )}
            </View>
        </View>
    );
}
