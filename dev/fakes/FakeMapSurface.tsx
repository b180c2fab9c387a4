import { type ReactElement, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapSurfaceProps } from '../../app/src/ports/MapSurface';

/** Renders each marker as a button and completes `moveTo` at once. */
export function FakeMapSurface({ ref, markers, onViewportChange }: MapSurfaceProps): ReactElement {
    useImperativeHandle(ref, () => ({ moveTo: (viewport) => onViewportChange(viewport) }));
    return (
        <View>
            {markers.map(({ key, label, content, onPress }) => (
                <Pressable
                    key={key}
                    role={onPress ? 'button' : 'img'}
                    aria-label={label}
                    onPress={onPress}
                >
                    {content}
                </Pressable>
            ))}
        </View>
    );
}
