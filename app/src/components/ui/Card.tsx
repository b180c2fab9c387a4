import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './Card.styles';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
    variant?: 'surface' | 'muted' | 'inverse';
    padded?: boolean;
    onPress?: () => void;
}

export function Card({
    variant = 'surface',
    padded = true,
    onPress,
    style,
    ...viewProps
}: CardProps): ReactElement {
    const styles = useStyles();
    const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
    return onPress ? (
        <PressableScale onPress={onPress} style={cardStyle} {...viewProps} />
    ) : (
        <View style={cardStyle} {...viewProps} />
    );
}
