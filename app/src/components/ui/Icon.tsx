import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type ColorName, useAppTheme } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** A color value, such as a family color, that overrides `color`. */
    tint?: string;
    style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The parent control provides the accessible name. */
export function Icon({ name, size = 24, color = 'primary', tint, style }: IconProps): ReactElement {
    const theme = useAppTheme();
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={tint ?? theme.colors[color]}
            style={style}
        />
    );
}
