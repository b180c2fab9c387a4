import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './PageIndicator.styles';
import type { StyleProps } from './types';

interface PageIndicatorProps extends StyleProps {
    count: number;
    activeIndex: number;
    onImage?: boolean;
}

export function PageIndicator({
    count,
    activeIndex,
    onImage = false,
    style,
}: PageIndicatorProps): ReactElement {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.row, style]}>
            {Array.from({ length: count }, (_, index) => (
                <View
                    key={index}
                    style={[
                        styles.dot,
                        index === activeIndex && styles.activeDot,
                        onImage && styles.imageDot,
                    ]}
                />
            ))}
        </View>
    );
}
