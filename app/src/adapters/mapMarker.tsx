import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { SurfaceMarker } from '../ports/MapSurface';
import { toLatLng } from './mapRegion';

/** Memoized, because the map renders after each position fix. */
export const NativeMarker = memo(function NativeMarker({
    marker: { position, label, content, size, anchorY, zIndex, onPress },
}: {
    marker: SurfaceMarker;
}): ReactElement {
    const [hasLayout, setHasLayout] = useState(false);
    return (
        <Marker
            coordinate={toLatLng(position)}
            // Google Maps reads only `anchor`, and Apple Maps only `centerOffset`.
            anchor={{ x: 0.5, y: anchorY }}
            centerOffset={{ x: 0, y: (0.5 - anchorY) * size.height }}
            zIndex={zIndex}
            tracksViewChanges={!hasLayout}
            stopPropagation
            onPress={onPress}
        >
            {/* `Marker` ignores accessibility props. VoiceOver reads those of its child. */}
            <View
                accessible
                role={onPress ? 'button' : 'img'}
                aria-label={label}
                onAccessibilityTap={onPress}
                collapsable={false}
                style={size}
                onLayout={() => setHasLayout(true)}
            >
                {content}
            </View>
        </Marker>
    );
});
