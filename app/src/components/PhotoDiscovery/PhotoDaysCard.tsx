import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoDaySummary } from '../../domain/photoDays';
import type { Spot } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import { useGetUnvisitedPhotoDaysQuery } from '../../store/discovery.queries';
import { useAppDispatch } from '../../store/hooks';
import { addPastVisits } from '../../store/journal.thunks';
import { useSaveFeedback } from '../JournalForm/useSaveFeedback';
import { Button, Card, IconButton, ListItem, Text, useSnackbar } from '../ui';
import { LibraryImage } from './LibraryImage';
import { useStyles } from './PhotoDaysCard.styles';

const INITIAL_ROW_COUNT = 3;
/** A spot at home can have thousands of days, so the card grows in steps. */
const ROW_COUNT_STEP = 20;

/** Offers as visits the days on which the photo library places the user at `spot`. */
export function PhotoDaysCard({ spot }: { spot: Pick<Spot, 'id'> }): ReactElement | null {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const dispatch = useAppDispatch();
    const showSaveFeedback = useSaveFeedback();
    const { showSnackbar } = useSnackbar();
    const { currentData: days = [] } = useGetUnvisitedPhotoDaysQuery(spot.id);
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const [isSaving, setIsSaving] = useState(false);

    async function addVisits(addedDays: PhotoDaySummary[]): Promise<void> {
        setIsSaving(true);
        try {
            const { rewards } = await dispatch(addPastVisits(spot.id, addedDays));
            showSaveFeedback(t('discovery.photoDays.added', { count: addedDays.length }), rewards);
        } catch {
            showSnackbar({ message: t('common.saveFailed'), variant: 'error' });
        } finally {
            setIsSaving(false);
        }
    }

    if (days.length === 0) {
        return null;
    }
    return (
        <Card padded={false}>
            <View style={styles.header}>
                <Text role="heading" variant="subtitle">
                    {t('discovery.photoDays.title', { count: days.length })}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {t('discovery.photoDays.subtitle')}
                </Text>
            </View>
            {days.slice(0, rowCount).map((day) => (
                <ListItem
                    key={day.localDate}
                    leading={<LibraryImage assetId={day.firstAssetId} style={styles.thumbnail} />}
                    title={formatDate(day.localDate)}
                    subtitle={t('common.photoCount', { count: day.photoCount })}
                    trailing={
                        <IconButton
                            icon="plus"
                            label={t('discovery.photoDays.addDay', {
                                date: formatDate(day.localDate),
                            })}
                            variant="muted"
                            size="small"
                            disabled={isSaving}
                            onPress={() => void addVisits([day])}
                        />
                    }
                    style={styles.row}
                />
            ))}
            <View style={styles.footer}>
                {days.length > rowCount && (
                    <Button
                        label={t('discovery.photoDays.showMore')}
                        variant="text"
                        size="small"
                        onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
                    />
                )}
                <Button
                    label={t('discovery.photoDays.add', { count: days.length })}
                    icon="history"
                    variant="tonal"
                    loading={isSaving}
                    onPress={() => void addVisits(days)}
                />
            </View>
        </Card>
    );
}
