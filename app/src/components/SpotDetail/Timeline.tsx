import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SpotDetail, Visit } from '../../domain/types';
import { Button, Card, Divider, IconTile, ListItem } from '../ui';
import { useStyles } from './Timeline.styles';
import { TimelineEntry } from './TimelineEntry';

const INITIAL_VISIT_COUNT = 3;
const PAGE_SIZE = 20;

interface TimelineProps {
    detail: SpotDetail;
    onEditVisit: (visit: Visit) => void;
    onOpenMedia: (mediaId: string) => void;
}

export function Timeline({
    detail: { visits, media },
    onEditVisit,
    onOpenMedia,
}: TimelineProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const [visibleCount, setVisibleCount] = useState(INITIAL_VISIT_COUNT);
    const visibleVisits = visits.slice(0, visibleCount);
    const nextPageCount = Math.min(visits.length - visibleVisits.length, PAGE_SIZE);

    if (visits.length === 0) {
        return (
            <Card padded={false}>
                <ListItem
                    leading={<IconTile icon="shoe-print" />}
                    title={t('common.noVisits')}
                    subtitle={t('spotDetail.noVisitsMessage')}
                />
            </Card>
        );
    }
    return (
        <Card padded={false}>
            <View style={styles.entries}>
                {visibleVisits.map((visit, index) => (
                    <TimelineEntry
                        key={visit.id}
                        visit={visit}
                        media={media.filter((item) => item.visitId === visit.id)}
                        isFirst={index === 0}
                        isLast={index === visibleVisits.length - 1}
                        onEdit={() => onEditVisit(visit)}
                        onOpenMedia={onOpenMedia}
                    />
                ))}
                {nextPageCount > 0 && <Divider />}
            </View>
            {nextPageCount > 0 && (
                <Button
                    variant="text"
                    label={t('spotDetail.showEarlier', { count: nextPageCount })}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </Card>
    );
}
