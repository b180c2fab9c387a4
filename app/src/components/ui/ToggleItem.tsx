import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';
import { useStyles } from './ToggleItem.styles';
import { useSelectionHandler } from './useSelectionHandler';

const THUMB_TIMING = { duration: durations.fade };

interface ToggleItemProps extends ListRowContent {
    value: boolean;
    onValueChange: (value: boolean) => void;
}

/** A switch whose touch target and accessible name are the whole row. */
export function SwitchItem({ value, onValueChange, ...rowProps }: ToggleItemProps): ReactElement {
    const styles = useStyles();
    const handleChange = useSelectionHandler(onValueChange);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(value ? 20 : 0, THUMB_TIMING) },
            { scale: withTiming(value ? 1 : 0.75, THUMB_TIMING) },
        ],
    }));

    return (
        <ListRow role="switch" checked={value} onPress={() => handleChange(!value)} {...rowProps}>
            <View style={[styles.track, value && styles.checkedTrack]}>
                <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
            </View>
        </ListRow>
    );
}

export function CheckboxItem({ value, onValueChange, ...rowProps }: ToggleItemProps): ReactElement {
    const handleChange = useSelectionHandler(onValueChange);
    return (
        <ListRow role="checkbox" checked={value} onPress={() => handleChange(!value)} {...rowProps}>
            <Icon
                name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={value ? 'link' : 'outline'}
            />
        </ListRow>
    );
}
