import type { ReactElement } from 'react';

import { useStyles } from './Chip.styles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import type { LabeledAction, StyleProps } from './types';
import { useSelectionHandler } from './useSelectionHandler';

interface ChipProps extends LabeledAction, StyleProps {
    selected?: boolean;
    /** The icon's color value while the chip is not selected. */
    iconTint?: string;
    variant?: 'surface' | 'muted' | 'floating';
    role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
    label,
    onPress,
    icon,
    iconTint,
    selected,
    variant = 'surface',
    role = selected === undefined ? 'button' : 'radio',
    style,
}: ChipProps): ReactElement {
    const styles = useStyles();
    const handlePress = useSelectionHandler(onPress);
    return (
        <PressableScale
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : selected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => handlePress()}
            style={[styles.chip, styles[variant], selected && styles.selected, style]}
        >
            {icon && (
                <Icon
                    name={icon}
                    size={18}
                    color={selected ? 'onPrimary' : 'primary'}
                    tint={selected ? undefined : iconTint}
                />
            )}
            <Text
                variant={selected ? 'label' : 'caption'}
                color={selected ? 'onPrimary' : 'onSurface'}
                style={styles.label}
            >
                {label}
            </Text>
        </PressableScale>
    );
}
