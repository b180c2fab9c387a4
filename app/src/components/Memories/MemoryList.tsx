import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonthStart } from '../../domain/calendar';
import type { MemoryDetail, MemoryFeed } from '../../domain/progress/memories';
import { capitalizeFirstLetter } from '../../locales/capitalization';
import { useFormatters } from '../../locales/useFormatters';
import { Card, Footnote, SectionHeader, useBottomInset } from '../ui';
import { MemoryCard } from './MemoryCard';
import { NotificationSetting } from './NotificationSetting';
import { PremiumMemoriesCard } from './PremiumMemoriesCard';
import { useStyles } from './styles';
import { useMarkSeenOnLeave } from './useMarkSeenOnLeave';

export function MemoryList({
    feed: { today, memories, nextMemoryDate },
}: {
    feed: MemoryFeed;
}): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const styles = useStyles();
    const bottomInset = useBottomInset();
    useMarkSeenOnLeave(memories);

    function getSectionTitle({ date }: MemoryDetail): string {
        if (date === today) {
            return t('memories.today');
        }
        if (date < today && date >= getMonthStart(today)) {
            return t('memories.earlierThisMonth');
        }
        return capitalizeFirstLetter(formatDate(date, 'monthYear'));
    }

    function renderMemory(memory: MemoryDetail, index: number): ReactElement {
        const isToday = memory.date === today;
        const sectionTitle = getSectionTitle(memory);
        const startsSection = index === 0 || sectionTitle !== getSectionTitle(memories[index - 1]);
        return (
            <View style={styles.row}>
                {startsSection && (
                    <SectionHeader
                        size="small"
                        title={sectionTitle}
                        detail={
                            isToday
                                ? capitalizeFirstLetter(formatDate(today, 'weekdayDayMonth'))
                                : undefined
                        }
                    />
                )}
                <MemoryCard memory={memory} today={today} isFeatured={index === 0} />
            </View>
        );
    }

    return (
        <FlashList
            data={memories}
            keyExtractor={(memory) => memory.id}
            renderItem={({ item, index }) => renderMemory(item, index)}
            // New memories are inserted at the top and must scroll into view.
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={
                <View style={styles.footer}>
                    {nextMemoryDate !== null && (
                        <Footnote
                            icon="calendar-clock"
                            text={t('memories.next', { date: formatDate(nextMemoryDate) })}
                        />
                    )}
                    <Card padded={false}>
                        <NotificationSetting />
                    </Card>
                    <PremiumMemoriesCard />
                </View>
            }
            contentContainerStyle={{ paddingBottom: bottomInset }}
        />
    );
}
