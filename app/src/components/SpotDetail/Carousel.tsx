import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FamilyId } from '../../domain/catalog';
import type { Media } from '../../domain/types';
import { useAppTheme } from '../../theme';
import { getMediaLabel } from '../MediaField/mediaLabel';
import { FullPhoto } from '../MediaViewer/FullPhoto';
import { MediaPager } from '../MediaViewer/MediaPager';
import { Badge, FamilyCover, Icon, MediaImage, PageIndicator } from '../ui';
import { useStyles } from './Carousel.styles';

const MAX_DOT_COUNT = 5;

interface CarouselProps {
    media: Media[];
    /** Selects the illustration of a spot without media. */
    familyId: FamilyId;
    onOpenMedia: (mediaId: string) => void;
}

function CarouselPosition({ index, count }: { index: number; count: number }): ReactElement {
    const styles = useStyles();
    const dotCount = Math.min(count, MAX_DOT_COUNT);
    // With more pages than dots, the middle dot represents all pages between the ends.
    const dotIndex = Math.max(Math.min(index, Math.floor(dotCount / 2)), index - count + dotCount);

    return (
        <View aria-hidden style={styles.position}>
            <PageIndicator onImage count={dotCount} activeIndex={dotIndex} />
            <Badge variant="overlay" label={`${index + 1} / ${count}`} style={styles.counter} />
        </View>
    );
}

export function Carousel({ media, familyId, onOpenMedia }: CarouselProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const [pageIndex, setPageIndex] = useState(0);
    const activeIndex = Math.min(pageIndex, media.length - 1);

    function renderPage(item: Media, index: number): ReactElement {
        return (
            <Pressable
                role="button"
                aria-label={getMediaLabel(t, media, index)}
                onPress={() => onOpenMedia(item.id)}
                style={({ pressed }) => [styles.page, pressed && styles.pressed]}
            >
                {item.kind === 'photo' ? (
                    <FullPhoto photo={item} contentFit="cover" />
                ) : (
                    <>
                        <MediaImage mediaId={item.id} style={styles.poster} />
                        <View style={styles.playIcon}>
                            <Icon name="play" size={36} color="onImage" />
                        </View>
                    </>
                )}
            </Pressable>
        );
    }

    return (
        <View style={styles.carousel}>
            {media.length > 0 ? (
                <MediaPager
                    media={media}
                    activeIndex={activeIndex}
                    onIndexChange={setPageIndex}
                    renderPage={renderPage}
                />
            ) : (
                <FamilyCover familyId={familyId} style={styles.poster} />
            )}
            <LinearGradient
                colors={[theme.colors.scrim, 'transparent']}
                style={styles.statusBarScrim}
            />
            {media.length > 1 && <CarouselPosition index={activeIndex} count={media.length} />}
        </View>
    );
}
