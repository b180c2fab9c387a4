import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useAppTheme } from '../../theme';
import { useStyles } from './Button.styles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import type { LabeledAction, StyleProps } from './types';

const CONTENT_COLORS = {
    filled: 'onPrimary',
    tonal: 'onSecondaryContainer',
    outlined: 'primary',
    text: 'link',
    highlight: 'onHighlight',
    destructive: 'onError',
    accent: 'onAccent',
    inverse: 'onInverseSurface',
    inverseText: 'onInverseSurface',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps extends LabeledAction, StyleProps {
    variant?: ButtonVariant;
    size?: 'regular' | 'small';
    /** Shows a spinner and ignores presses. */
    loading?: boolean;
    disabled?: boolean;
    /** The accessible name, where `label` alone is ambiguous. */
    'aria-label'?: string;
}

export function Button({
    label,
    onPress,
    icon,
    variant = 'filled',
    size = 'regular',
    loading = false,
    disabled = false,
    'aria-label': accessibleName = label,
    style,
}: ButtonProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const isSmall = size === 'small';
    const isDimmed = disabled && !loading;
    const hasContainer = variant !== 'text' && variant !== 'inverseText';
    const color = isDimmed ? 'textSecondary' : CONTENT_COLORS[variant];

    return (
        <PressableScale
            aria-label={accessibleName}
            aria-busy={loading}
            disabled={disabled || loading}
            hitSlop={isSmall ? 4 : 0}
            onPress={() => onPress()}
            style={[
                styles.button,
                isSmall && styles.small,
                styles[variant],
                isDimmed && hasContainer && styles.disabled,
                style,
            ]}
        >
            {loading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
            {!loading && icon && <Icon name={icon} size={isSmall ? 20 : 22} color={color} />}
            <Text
                variant={isSmall ? 'label' : 'subtitle'}
                color={color}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
        </PressableScale>
    );
}
