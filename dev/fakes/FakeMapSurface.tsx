import { type ReactElement, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapSurfaceProps } from '../../app/src/ports/MapSurface';

export const MAP_SURFACE_TEST_ID = 'map-surface';

/**
 * Renders each marker as a button and completes `moveTo` at once. A test simulates a gesture with
 * `fireEvent(surface, 'longPress', position)` or `fireEvent(surface, 'viewportChange', viewport)`.
 */
export function FakeMapSurface({ ref, markers, onViewportChange }: MapSurfaceProps): ReactElement {
    useImperativeHandle(ref, () => ({ moveTo: (viewport) => onViewportChange(viewport) }));
    return (
        <View testID={MAP_SURFACE_TEST_ID}>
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
