import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getActivity } from '../../domain/catalog';
import { getCoverMediaId, moveCoverFirst } from '../../domain/spotMedia';
import type { SpotDetail, Visit } from '../../domain/types';
import { useAppTheme } from '../../theme';
import { SpotLocationCard } from '../Directions/SpotLocationCard';
import { SunTimesCard } from '../Directions/SunTimesCard';
import { PhotoDaysCard } from '../PhotoDiscovery/PhotoDaysCard';
import { ActivityLabel, Card, ListItem, Rating, SectionHeader, Text } from '../ui';
import { VisitSheet } from '../VisitEdit/VisitSheet';
import { Carousel } from './Carousel';
import { CAROUSEL_HEIGHT } from './Carousel.styles';
import { CollapsingHeader } from './CollapsingHeader';
import { SpotActions } from './SpotActions';
import { useStyles } from './styles';
import { Timeline } from './Timeline';
import { VisitStats } from './VisitStats';

/** A longer name would take more than two lines in the display variant. */
const LONG_NAME_LENGTH = 32;

interface SpotDetailContentProps {
    detail: SpotDetail;
    /** Opens the visit sheet on mount. */
    initialVisitForm?: { visitId: string | null };
    onDelete: () => void;
}

export function SpotDetailContent({
    detail,
    initialVisitForm,
    onDelete,
}: SpotDetailContentProps): ReactElement {
    const { spot, visits } = detail;
    const styles = useStyles();
    const { sizes, spacing } = useAppTheme();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const [isCollapsed, setIsCollapsed] = useState(false);
    const [visitSheet, setVisitSheet] = useState(
        initialVisitForm
            ? { key: 0, visit: visits.find(({ id }) => id === initialVisitForm.visitId) ?? null }
            : null,
    );

    const coverMediaId = getCoverMediaId(detail);
    const headerHeight = insets.top + spacing.sm + sizes.control + spacing.md;

    /** A new key replaces a sheet that is still in its exit animation. */
    function openVisitSheet(visit: Visit | null): void {
        setVisitSheet({ key: (visitSheet?.key ?? 0) + 1, visit });
    }

    function openMedia(mediaId: string): void {
        navigation.navigate('MediaViewer', { spotId: spot.id, mediaId });
    }

    return (
        <View style={styles.screen}>
            <CollapsingHeader spot={spot} isCollapsed={isCollapsed} />
            <ScrollView
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) =>
                    setIsCollapsed(nativeEvent.contentOffset.y > CAROUSEL_HEIGHT - headerHeight)
                }
            >
                <Carousel
                    key={coverMediaId}
                    media={moveCoverFirst(detail.media, coverMediaId)}
                    familyId={getActivity(spot.activityId).familyId}
                    onOpenMedia={openMedia}
                />
                <Card style={styles.summary}>
                    <ActivityLabel activityId={spot.activityId} />
                    <Text
                        role="heading"
                        variant={spot.name.length > LONG_NAME_LENGTH ? 'headline' : 'display'}
                    >
                        {spot.name}
                    </Text>
                    {spot.rating !== null && <Rating value={spot.rating} size={22} />}
                    {spot.note ? (
                        <Text selectable color="textSecondary" style={styles.note}>
                            {spot.note}
                        </Text>
                    ) : null}
                </Card>
                <View style={styles.sections}>
                    {visits.length > 0 && <VisitStats visits={visits} />}
                    <SpotLocationCard spot={spot} />
                    <SectionHeader title={t('spotDetail.visits')} />
                    <PhotoDaysCard spot={spot} />
                    <Timeline
                        detail={detail}
                        onEditVisit={openVisitSheet}
                        onOpenMedia={openMedia}
                    />
                    <SunTimesCard position={spot} />
                    <Card padded={false}>
                        <ListItem
                            destructive
                            icon="trash-can-outline"
                            title={t('spotDetail.delete')}
                            subtitle={t('spotDetail.deleteHint')}
                            onPress={onDelete}
                        />
                    </Card>
                </View>
            </ScrollView>
            <SpotActions spotId={spot.id} onLogVisit={() => openVisitSheet(null)} />
            {visitSheet && (
                <VisitSheet
                    key={visitSheet.key}
                    detail={detail}
                    visit={visitSheet.visit}
                    onDismissed={() =>
                        setVisitSheet((current) => (current === visitSheet ? null : current))
                    }
                />
            )}
        </View>
    );
}
