import type { Bounds } from '../viewport';
import type { TileSource } from './types';

const WORLD_BOUNDS: Bounds = [-180, -85.05, 180, 85.05];

export const OUTDOOR_SOURCE: TileSource = {
    id: 'outdoor',
    name: 'OpenTopoMap',
    protocol: 'xyz',
    urlTemplate: 'https://tile.opentopomap.org/{z}/{x}/{y}.png',
    minZoom: 0,
    maxNativeZoom: 15,
    bounds: WORLD_BOUNDS,
    credit: '© OpenStreetMap, OpenTopoMap',
    attribution: 'Map data © OpenStreetMap contributors, SRTM | Map style © OpenTopoMap (CC-BY-SA)',
    licence: 'CC BY-SA 3.0, ODbL',
};

export const AERIAL_SOURCE: TileSource = {
    id: 'aerial',
    name: 'Sentinel-2 cloudless 2016 (EOX)',
    protocol: 'xyz',
    // The layers from 2018 onward are licensed for non-commercial use only.
    urlTemplate: 'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg',
    minZoom: 0,
    maxNativeZoom: 14,
    bounds: WORLD_BOUNDS,
    credit: 'EOxCloudless, Copernicus',
    attribution:
        'EOxCloudless https://cloudless.eox.at by EOX IT Services GmbH (Contains modified Copernicus Sentinel data 2016 & 2017)',
    licence: 'CC BY 4.0',
};
