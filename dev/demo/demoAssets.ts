import { Asset } from 'expo-asset';

import type { FamilyId } from '../../app/src/domain/catalog';
import type { DemoLighting } from './demoSpots';

export type DemoPhotoName = `${FamilyId}-${DemoLighting}`;

const PHOTO_MODULES: Record<DemoPhotoName, number> = {
    'forest-dawn': require('./photos/forest-dawn.jpg'),
    'forest-gold': require('./photos/forest-gold.jpg'),
    'forest-dusk': require('./photos/forest-dusk.jpg'),
    'forest-night': require('./photos/forest-night.jpg'),
    'lake-dawn': require('./photos/lake-dawn.jpg'),
    'lake-gold': require('./photos/lake-gold.jpg'),
    'lake-dusk': require('./photos/lake-dusk.jpg'),
    'lake-night': require('./photos/lake-night.jpg'),
    'peaks-dawn': require('./photos/peaks-dawn.jpg'),
    'peaks-gold': require('./photos/peaks-gold.jpg'),
    'peaks-dusk': require('./photos/peaks-dusk.jpg'),
    'peaks-night': require('./photos/peaks-night.jpg'),
    'cave-dawn': require('./photos/cave-dawn.jpg'),
    'cave-gold': require('./photos/cave-gold.jpg'),
    'cave-dusk': require('./photos/cave-dusk.jpg'),
    'cave-night': require('./photos/cave-night.jpg'),
    'sky-dawn': require('./photos/sky-dawn.jpg'),
    'sky-gold': require('./photos/sky-gold.jpg'),
    'sky-dusk': require('./photos/sky-dusk.jpg'),
    'sky-night': require('./photos/sky-night.jpg'),
    'snow-dawn': require('./photos/snow-dawn.jpg'),
    'snow-gold': require('./photos/snow-gold.jpg'),
    'snow-dusk': require('./photos/snow-dusk.jpg'),
    'snow-night': require('./photos/snow-night.jpg'),
    'water-dawn': require('./photos/water-dawn.jpg'),
    'water-gold': require('./photos/water-gold.jpg'),
    'water-dusk': require('./photos/water-dusk.jpg'),
    'water-night': require('./photos/water-night.jpg'),
    'heritage-dawn': require('./photos/heritage-dawn.jpg'),
    'heritage-gold': require('./photos/heritage-gold.jpg'),
    'heritage-dusk': require('./photos/heritage-dusk.jpg'),
    'heritage-night': require('./photos/heritage-night.jpg'),
    'meadow-dawn': require('./photos/meadow-dawn.jpg'),
    'meadow-gold': require('./photos/meadow-gold.jpg'),
    'meadow-dusk': require('./photos/meadow-dusk.jpg'),
    'meadow-night': require('./photos/meadow-night.jpg'),
};

export function getDemoPhotoUri(name: DemoPhotoName): string {
    return Asset.fromModule(PHOTO_MODULES[name]).uri;
}

export function getDemoVideoUri(): string {
    return Asset.fromModule(require('./lake.webm')).uri;
}
