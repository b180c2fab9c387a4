import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { useStyles } from './SectionHeader.styles';
import { Text } from './Text';
import type { StyleProps } from './types';

interface SectionHeaderProps extends StyleProps {
    title: string;
    size?: 'large' | 'small';
    detail?: string;
    /** Turns `detail` into a link. */
    onPressDetail?: () => void;
}

export function SectionHeader({
    title,
    size = 'large',
    detail,
    onPressDetail,
    style,
}: SectionHeaderProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.header, style]}>
            <Text
                role="heading"
                variant={size === 'large' ? 'title' : 'label'}
                style={styles.title}
            >
                {title}
            </Text>
            {detail !== undefined &&
                (onPressDetail ? (
                    <PressableScale
                        aria-label={`${title}, ${detail}`}
                        hitSlop={15}
                        onPress={onPressDetail}
                        style={styles.link}
                    >
                        <Text variant="label" color="link">
                            {detail}
                        </Text>
                        <Icon name="chevron-right" size={18} color="link" />
                    </PressableScale>
                ) : (
                    <Text variant="caption" color="textSecondary">
                        {detail}
                    </Text>
                ))}
        </View>
    );
}
