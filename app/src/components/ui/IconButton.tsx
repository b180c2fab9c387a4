import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconButton.styles';
import { PressableScale } from './PressableScale';
import type { StyleProps } from './types';

const ICON_COLORS = {
    surface: 'primary',
    inverse: 'onInverseSurface',
    tonal: 'onSecondaryContainer',
    accent: 'onAccent',
    muted: 'onSurface',
    plain: 'primary',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends StyleProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: keyof typeof ICON_COLORS;
    /** Overrides the icon color of the variant. */
    color?: ColorName;
    size?: 'regular' | 'small';
    /** Adds a shadow, for a button over a map or a photo. */
    floating?: boolean;
    disabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'surface',
    color = ICON_COLORS[variant],
    size = 'regular',
    floating = false,
    disabled = false,
    style,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    return (
        <PressableScale
            aria-label={label}
            disabled={disabled}
            hitSlop={size === 'small' ? 4 : 0}
            onPress={() => onPress()}
            style={[
                styles.button,
                styles[size],
                styles[variant],
                floating && styles.floating,
                style,
            ]}
        >
            <Icon name={icon} color={color} style={disabled && styles.disabledIcon} />
        </PressableScale>
    );
}
