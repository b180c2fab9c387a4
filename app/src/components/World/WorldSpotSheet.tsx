import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getActivity } from '../../domain/catalog';
import type { SpotSummary } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectSpots } from '../../store/spots.slice';
import { BottomSheet, IconTile, ListItem } from '../ui';
import { useStyles } from './styles';

interface WorldSpotSheetProps {
    visible: boolean;
    onClose: () => void;
    onSpotPress: (spotId: string) => void;
}

/** The landmarks as a list, for screen readers and for anyone who cannot tap a small target. */
export function WorldSpotSheet({
    visible,
    onClose,
    onSpotPress,
}: WorldSpotSheetProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const spots = useAppSelector(selectSpots);

    function renderSpot({ item: spot }: { item: SpotSummary }): ReactElement {
        const { icon, familyId, nameKey } = getActivity(spot.activityId);
        return (
            <ListItem
                title={spot.name}
                subtitle={t(nameKey)}
                leading={<IconTile icon={icon} familyId={familyId} />}
                onPress={() => onSpotPress(spot.id)}
            />
        );
    }

    return (
        <BottomSheet
            visible={visible}
            onClose={onClose}
            title={t('world.spotList')}
            scrollable={false}
        >
            <FlatList data={spots} renderItem={renderSpot} style={styles.spotList} />
        </BottomSheet>
    );
}
