import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ActivityId, getActivity, getFamily } from '../../domain/catalog';
import { useAppTheme } from '../../theme';
import { useStyles } from './ActivityLabel.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import type { StyleProps } from './types';

interface ActivityLabelProps extends StyleProps {
    activityId: ActivityId;
    showFamily?: boolean;
    /** Appended after the activity name and never truncated, such as a distance. */
    detail?: string;
}

export function ActivityLabel({
    activityId,
    showFamily = true,
    detail,
    style,
}: ActivityLabelProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const activity = getActivity(activityId);
    const family = getFamily(activity.familyId);

    return (
        <View style={[styles.row, style]}>
            <Icon name={family.icon} size={16} tint={theme.familyColors[family.id]} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
                {showFamily ? `${t(family.nameKey)} · ${t(activity.nameKey)}` : t(activity.nameKey)}
            </Text>
            {detail ? <Text variant="caption" color="textSecondary">{`· ${detail}`}</Text> : null}
        </View>
    );
}
