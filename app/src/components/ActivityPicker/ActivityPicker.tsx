import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    ACTIVITIES,
    type ActivityId,
    FAMILIES,
    getActivity,
    getFamily,
} from '../../domain/catalog';
import { useAppTheme } from '../../theme';
import { BottomSheet, Chip, FieldLabel } from '../ui';
import { FamilyTile } from './FamilyTile';
import { useStyles } from './styles';

interface ActivityOptionsProps {
    value: ActivityId | null;
    onChange: (activityId: ActivityId) => void;
}

interface ActivityPickerProps extends ActivityOptionsProps {
    visible: boolean;
    onClose: () => void;
}

function ActivityOptions({ value, onChange }: ActivityOptionsProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const [familyId, setFamilyId] = useState(value ? getActivity(value).familyId : FAMILIES[0].id);
    const activitiesLabel = t('spotEdit.picker.activities', {
        family: t(getFamily(familyId).nameKey),
    });

    return (
        <>
            <FieldLabel label={t('spotEdit.picker.family')} />
            <View role="radiogroup" aria-label={t('spotEdit.picker.family')} style={styles.group}>
                {FAMILIES.map((family) => (
                    <FamilyTile
                        key={family.id}
                        family={family}
                        selected={family.id === familyId}
                        onPress={() => setFamilyId(family.id)}
                    />
                ))}
            </View>
            <View style={styles.activities}>
                <FieldLabel label={activitiesLabel} />
                <View role="radiogroup" aria-label={activitiesLabel} style={styles.group}>
                    {ACTIVITIES.filter((activity) => activity.familyId === familyId).map(
                        (activity) => (
                            <Chip
                                key={activity.id}
                                variant="muted"
                                label={t(activity.nameKey)}
                                icon={activity.id === value ? 'check' : activity.icon}
                                iconTint={theme.familyColors[familyId]}
                                selected={activity.id === value}
                                onPress={() => onChange(activity.id)}
                            />
                        ),
                    )}
                </View>
            </View>
        </>
    );
}

/** A sheet for choosing a family and then one of its activities, which closes the sheet. */
export function ActivityPicker({
    visible,
    value,
    onChange,
    onClose,
}: ActivityPickerProps): ReactElement {
    const { t } = useTranslation();

    function selectActivity(activityId: ActivityId): void {
        onChange(activityId);
        onClose();
    }

    return (
        <BottomSheet visible={visible} onClose={onClose} title={t('spotEdit.picker.title')}>
            <ActivityOptions value={value} onChange={selectActivity} />
        </BottomSheet>
    );
}
