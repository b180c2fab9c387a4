import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { SpotSummary } from '../../domain/types';
import { BottomSheet, SpotCard } from '../ui';
import { useStyles } from './styles';

interface ClusterSheetProps {
    /** The sheet is closed while this is empty. */
    spots: readonly SpotSummary[];
    onOpenSpot: (spotId: string) => void;
    onClose: () => void;
}

/** Lists the spots whose pins overlap at every zoom. */
export function ClusterSheet({ spots, onOpenSpot, onClose }: ClusterSheetProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <BottomSheet
            visible={spots.length > 0}
            title={t('map.spotsHere', { count: spots.length })}
            scrollable={false}
            onClose={onClose}
        >
            <FlatList
                data={spots}
                contentContainerStyle={styles.spotList}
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
