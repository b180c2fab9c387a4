import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';

import { getCoverMediaId, moveCoverFirst } from '../../domain/spotMedia';
import type { Media, SpotDetail } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import { getMediaLabel } from '../MediaField/mediaLabel';
import { IconButton, MediaImage, Screen, Text } from '../ui';
import { CoverButton, RemoveButton } from './MediaActions';
import { MediaPager } from './MediaPager';
import { useStyles } from './styles';
import { ZoomablePhoto } from './ZoomablePhoto';

interface MediaViewerProps {
    /** Has at least one media item. */
    detail: SpotDetail;
    initialMediaId: string;
    onClose: () => void;
}

function VideoPage({
    video,
    label,
    isActive,
}: {
    video: Media;
    label: string;
    isActive: boolean;
}): ReactElement {
    const styles = useStyles();
    const { documents, VideoPlayer } = useDependencies();
    const isFocused = useIsFocused();

    return isActive ? (
        <VideoPlayer
            uri={documents.getUri(video.localUri)}
            label={label}
            isPlaying={isFocused}
            style={styles.video}
        />
    ) : (
        <MediaImage mediaId={video.id} contentFit="contain" style={styles.video} />
    );
}

export function MediaViewer({ detail, initialMediaId, onClose }: MediaViewerProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const pagerRef = useRef<FlatList<Media>>(null);
    // The order stays that of the carousel that opened the viewer, also after a cover change.
    const [initialCoverId] = useState(detail.spot.coverMediaId);
    const media = moveCoverFirst(detail.media, initialCoverId);
    const [pageIndex, setPageIndex] = useState(() =>
        Math.max(
            0,
            media.findIndex((item) => item.id === initialMediaId),
        ),
    );
    const [zoomedMediaId, setZoomedMediaId] = useState<string | null>(null);

    const activeIndex = Math.min(pageIndex, media.length - 1);
    const activeItem = media[activeIndex];
    const date =
        detail.visits.find((visit) => visit.id === activeItem.visitId)?.localDate ??
        activeItem.takenAt;
    const counter = `${activeIndex + 1} / ${media.length}`;

    function showPage(index: number): void {
        setZoomedMediaId(null);
        pagerRef.current?.scrollToIndex({ index });
    }

    function renderPage(item: Media, index: number): ReactElement {
        const label = getMediaLabel(t, media, index);
        return item.kind === 'video' ? (
            <VideoPage video={item} label={label} isActive={index === activeIndex} />
        ) : (
            <ZoomablePhoto
                photo={item}
                label={label}
                isZoomed={item.id === zoomedMediaId}
                onZoomChange={(isZoomed) => setZoomedMediaId(isZoomed ? item.id : null)}
            />
        );
    }

    const header = (
        <View style={[styles.row, styles.header]}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <View style={styles.fill}>
                <Text role="heading" variant="subtitle" align="center" numberOfLines={1}>
                    {detail.spot.name}
                </Text>
                <Text variant="caption" color="textSecondary" align="center">
                    {date === null ? counter : `${counter} · ${formatDate(date)}`}
                </Text>
            </View>
            <RemoveButton item={activeItem} />
        </View>
    );
    const footer = (
        <View style={styles.row}>
            <IconButton
                icon="chevron-left"
                label={t('media.previous')}
                disabled={activeIndex === 0}
                onPress={() => showPage(activeIndex - 1)}
            />
            <CoverButton item={activeItem} isCover={activeItem.id === getCoverMediaId(detail)} />
            <IconButton
                icon="chevron-right"
                label={t('media.next')}
                disabled={activeIndex === media.length - 1}
                onPress={() => showPage(activeIndex + 1)}
            />
        </View>
    );

    return (
        <Screen padded={false} header={header} footer={footer} footerVariant="plain">
            <MediaPager
                ref={pagerRef}
                media={media}
                activeIndex={activeIndex}
                scrollEnabled={activeItem.id !== zoomedMediaId}
                onIndexChange={setPageIndex}
                renderPage={renderPage}
            />
        </Screen>
    );
}
