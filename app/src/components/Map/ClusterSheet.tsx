import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';
import { BottomSheet, SpotCard } from '../ui';
import { useStyles } from './styles';

interface ClusterSheetProps {
    /** The sheet is closed while this is empty. */
    spotIds: readonly string[];
    onOpenSpot: (spotId: string) => void;
    onClose: () => void;
}

/** Lists the spots whose pins overlap at every zoom. */
export function ClusterSheet({ spotIds, onOpenSpot, onClose }: ClusterSheetProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const listedIds = new Set(spotIds);
    const allSpots = useAppSelector(selectSpots);
    const spots = listedIds.size > 0 ? allSpots.filter(({ id }) => listedIds.has(id)) : [];

    return (
        <BottomSheet
            visible={spots.length > 0}
            title={t('map.spotsHere', { count: spots.length })}
            scrollable={false}
            onClose={onClose}
        >
            <FlatList
                data={spots}
                style={styles.spotList}
                contentContainerStyle={styles.spotListContent}
                renderItem={({ item: spot }) => (
                    <SpotCard
                        variant="compact"
                        spot={spot}
                        onPress={() => onOpenSpot(spot.id)}
                        style={styles.listedSpot}
                    />
                )}
            />
        </BottomSheet>
    );
}
