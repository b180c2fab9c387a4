import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActivityId, getActivity, getFamily } from '../../domain/catalog';
import { IconTile, ListItem } from '../ui';
import { ActivityPicker } from './ActivityPicker';

interface ActivityItemProps {
    label: string;
    value: ActivityId | null;
    onChange: (activityId: ActivityId) => void;
}

/** A card row that displays an activity and opens the picker. */
export function ActivityItem({ label, value, onChange }: ActivityItemProps): ReactElement {
    const { t } = useTranslation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const activity = value && getActivity(value);
    const title = activity
        ? `${t(getFamily(activity.familyId).nameKey)} · ${t(activity.nameKey)}`
        : t('spotEdit.picker.title');

    return (
        <>
            <ListItem
                overline={label}
                title={title}
                leading={
                    <IconTile
                        icon={activity?.icon ?? 'shape-outline'}
                        familyId={activity?.familyId}
                    />
                }
                onPress={() => setIsPickerOpen(true)}
            />
            <ActivityPicker
                visible={isPickerOpen}
                value={value}
                onChange={onChange}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}
