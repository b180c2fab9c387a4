import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui';
import { clusterStyles } from './styles';

export const ClusterBadge = memo(function ClusterBadge({
    spotCount,
}: {
    spotCount: number;
}): ReactElement {
    return (
        <View aria-hidden style={clusterStyles.ring}>
            <View style={clusterStyles.disc}>
                <Text
                    variant={spotCount < 1000 ? 'label' : 'labelSmall'}
                    color="onImage"
                    allowFontScaling={false}
                >
                    {spotCount}
                </Text>
            </View>
        </View>
    );
});
