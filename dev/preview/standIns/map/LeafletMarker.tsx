import { divIcon, type Map as LeafletMap, marker as createMarker } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { unwrapDegrees } from '../../../../app/src/domain/angles';
import type { SurfaceMarker } from '../../../../app/src/ports/MapSurface';

/** Leaflet adds a marker's vertical pixel position to its z-index. */
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps {
    map: LeafletMap;
    /** Leaflet draws a marker in one copy of the world only: the one nearest to this longitude. */
    centerLon: number;
    marker: SurfaceMarker;
}

export function LeafletMarker({ map, centerLon, marker }: LeafletMarkerProps): ReactElement {
    const { position, label, content, size, anchorY, zIndex, onPress } = marker;
    const [container] = useState(() => document.createElement('div'));
    const handlePress = useEffectEvent(() => onPress?.());
    const isPressable = onPress !== undefined;
    const lon = unwrapDegrees(position.lon, centerLon);

    useEffect(() => {
        const icon = divIcon({
            html: container,
            className: '',
            iconSize: [size.width, size.height],
            iconAnchor: [size.width / 2, size.height * anchorY],
        });
        const options = {
            icon,
            interactive: isPressable,
            keyboard: isPressable,
            zIndexOffset: zIndex * Z_INDEX_STEP,
        };
        const leafletMarker = createMarker([position.lat, lon], options).addTo(map);
        leafletMarker.on('click keypress', () => handlePress());
        leafletMarker.getElement()?.setAttribute('role', isPressable ? 'button' : 'img');
        leafletMarker.getElement()?.setAttribute('aria-label', label);
        return () => void leafletMarker.remove();
    }, [
        map,
        container,
        position.lat,
        lon,
        label,
        size.width,
        size.height,
        anchorY,
        zIndex,
        isPressable,
    ]);

    return createPortal(content, container);
}
