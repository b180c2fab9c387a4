import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ActivityId, getActivity, getFamily } from '../../domain/catalog';
import type { FamilyFacet } from '../../domain/spotSearch';
import { useAppTheme } from '../../theme';
import { BottomSheet, Chip, SectionHeader } from '../ui';
import { useStyles } from './styles';

interface ActivityFilterSheetProps {
    visible: boolean;
    facets: FamilyFacet[];
    selectedActivityId: ActivityId | null;
    /** Receives `null` when the selected activity is pressed again. */
    onSelect: (activityId: ActivityId | null) => void;
    onClose: () => void;
}

/** Offers only the activities that occur in the journal. */
export function ActivityFilterSheet({
    visible,
    facets,
    selectedActivityId,
    onSelect,
    onClose,
}: ActivityFilterSheetProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();

    function selectActivity(activityId: ActivityId): void {
        onSelect(activityId === selectedActivityId ? null : activityId);
        onClose();
    }

    return (
        <BottomSheet visible={visible} title={t('spotList.filterByActivity')} onClose={onClose}>
            {facets.map(({ familyId, activityIds }) => (
                <View key={familyId} style={styles.facet}>
                    <SectionHeader size="small" title={t(getFamily(familyId).nameKey)} />
                    <View style={styles.chipGrid}>
                        {activityIds.map(getActivity).map((activity) => (
                            <Chip
                                key={activity.id}
                                variant="muted"
                                icon={activity.icon}
                                iconTint={theme.familyColors[familyId]}
                                label={t(activity.nameKey)}
                                selected={activity.id === selectedActivityId}
                                onPress={() => selectActivity(activity.id)}
                            />
                        ))}
                    </View>
                </View>
            ))}
        </BottomSheet>
    );
}
