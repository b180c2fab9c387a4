import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityId } from '../../domain/catalog';
import { FREE_SPOT_LIMIT } from '../../domain/premium';
import type { ImportPreview } from '../../services/import.service';
import { ActivityItem } from '../ActivityPicker/ActivityItem';
import { Banner, Card, Divider, IconTile, ListItem } from '../ui';

interface ImportSummaryProps {
    preview: ImportPreview;
    maxSpotCount: number;
    needsActivity: boolean;
    activityId: ActivityId | null;
    disabled: boolean;
    onChangeFile: () => void;
    onChangeActivity: (activityId: ActivityId) => void;
}

function SpotLimitBanner({ remainingCount }: { remainingCount: number }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFull = remainingCount === 0;
    return (
        <Banner
            icon="crown-outline"
            title={
                isFull
                    ? t('transfer.import.fullTitle')
                    : t('transfer.import.limitTitle', { count: remainingCount })
            }
            message={t(isFull ? 'transfer.import.fullMessage' : 'transfer.import.limitMessage', {
                limit: FREE_SPOT_LIMIT,
            })}
            action={{
                label: t('common.unlockPremium'),
                onPress: () => navigation.navigate('Premium', { reason: 'spots' }),
            }}
        />
    );
}

export function ImportSummary({
    preview,
    maxSpotCount,
    needsActivity,
    activityId,
    disabled,
    onChangeFile,
    onChangeActivity,
}: ImportSummaryProps): ReactElement {
    const { t } = useTranslation();
    const truncatedCount = preview.newSpots.filter(
        (spot) => spot.truncatedFields.length > 0,
    ).length;
    const unreadCount = preview.newSpots.filter((spot) => spot.unreadFields.length > 0).length;

    return (
        <>
            <Card padded={false}>
                <ListItem
                    leading={<IconTile icon="file-marker-outline" />}
                    overline={preview.fileName}
                    title={t('transfer.import.foundCount', { count: preview.recordCount })}
                    actionLabel={t('transfer.import.changeFile')}
                    disabled={disabled}
                    onPress={onChangeFile}
                />
                {needsActivity && (
                    <>
                        <Divider />
                        <ActivityItem
                            label={t('transfer.import.activity')}
                            value={activityId}
                            onChange={onChangeActivity}
                        />
                    </>
                )}
            </Card>
            {maxSpotCount < preview.newSpots.length && (
                <SpotLimitBanner remainingCount={maxSpotCount} />
            )}
            {truncatedCount > 0 && (
                <Banner
                    icon="content-cut"
                    message={t('transfer.import.truncatedCount', { count: truncatedCount })}
                />
            )}
            {unreadCount > 0 && (
                <Banner message={t('transfer.import.unreadCount', { count: unreadCount })} />
            )}
            {preview.addedVisits.length > 0 && (
                <Banner
                    variant="info"
                    message={t('transfer.import.addedVisits', {
                        count: preview.addedVisits.length,
                    })}
                />
            )}
        </>
    );
}
