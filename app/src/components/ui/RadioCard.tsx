import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';
import { PressableScale } from './PressableScale';
import { useStyles } from './RadioCard.styles';
import { RadioIndicator } from './RadioIndicator';
import { Text } from './Text';
import type { StyleProps } from './types';
import { useSelectionHandler } from './useSelectionHandler';

interface RadioCardProps extends StyleProps {
    title: string;
    subtitle?: string;
    /** A prominent line under the title, such as a price. */
    value?: string;
    badge?: string;
    selected: boolean;
    disabled?: boolean;
    onPress: () => void;
}

export function RadioCard({
    title,
    subtitle,
    value,
    badge,
    selected,
    disabled = false,
    onPress,
    style,
}: RadioCardProps): ReactElement {
    const styles = useStyles();
    const handlePress = useSelectionHandler(onPress);
    const color = selected ? 'onSecondaryContainer' : 'onSurface';
    return (
        <PressableScale
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => handlePress()}
            style={[styles.card, selected && styles.selected, style]}
        >
            <View style={styles.titleRow}>
                <Text variant={value ? 'label' : 'subtitle'} color={color} style={styles.title}>
                    {title}
                </Text>
                <RadioIndicator selected={selected} />
            </View>
            {value ? (
                <Text variant="headline" color={color}>
                    {value}
                </Text>
            ) : null}
            {subtitle ? (
                <Text variant="caption" color={selected ? color : 'textSecondary'}>
                    {subtitle}
                </Text>
            ) : null}
            {badge ? <Badge variant="highlight" label={badge} style={styles.badge} /> : null}
        </PressableScale>
    );
}
