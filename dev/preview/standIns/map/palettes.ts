import type { MapLayer } from '../../../../app/src/domain/map/mapLayers';

type Rgb = [red: number, green: number, blue: number];

export interface TerrainPalette {
    lowland: Rgb;
    highland: Rgb;
    shadow: Rgb;
    forest: string;
    contour: string;
    water: string;
    deepWater: string;
    shore: string;
    road: string;
    roadCasing: string;
    trail: string;
    building: string;
}

export const TERRAIN_PALETTES: Record<MapLayer['kind'], TerrainPalette> = {
    outdoor: {
        lowland: [236, 241, 212],
        highland: [244, 240, 231],
        shadow: [58, 76, 88],
        forest: '#B7D8A0',
        contour: 'rgba(160, 124, 72, 0.42)',
        water: '#A6D5EA',
        deepWater: '#97CBE5',
        shore: '#5FA8CF',
        road: '#FFFFFF',
        roadCasing: '#B3AB98',
        trail: '#C8503F',
        building: '#85807A',
    },
    aerial: {
        lowland: [112, 136, 76],
        highland: [158, 152, 128],
        shadow: [6, 18, 22],
        forest: 'rgba(36, 76, 46, 0.88)',
        contour: 'transparent',
        water: '#23606F',
        deepWater: '#1A5065',
        shore: '#4C8584',
        road: '#C4BDA4',
        roadCasing: 'transparent',
        trail: 'transparent',
        building: '#C29C84',
    },
    national: {
        lowland: [252, 250, 238],
        highland: [255, 254, 250],
        shadow: [70, 84, 118],
        forest: '#CDE7B0',
        contour: 'rgba(196, 124, 56, 0.55)',
        water: '#BFE3F7',
        deepWater: '#B2DBF4',
        shore: '#3D93CE',
        road: '#F6B455',
        roadCasing: '#6B5233',
        trail: '#33312E',
        building: '#2E2C2A',
    },
};
