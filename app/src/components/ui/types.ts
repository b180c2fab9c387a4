import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from './Icon';

export interface StyleProps {
    style?: StyleProp<ViewStyle>;
}

export interface LabeledAction {
    label: string;
    onPress: () => void;
    icon?: IconName;
}
