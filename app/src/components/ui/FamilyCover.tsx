import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { FamilyId } from '../../domain/catalog';

const COVER_SOURCES: Record<FamilyId, number> = {
    forest: require('../../../assets/covers/forest.webp'),
    lake: require('../../../assets/covers/lake.webp'),
    peaks: require('../../../assets/covers/peaks.webp'),
    cave: require('../../../assets/covers/cave.webp'),
    sky: require('../../../assets/covers/sky.webp'),
    snow: require('../../../assets/covers/snow.webp'),
    water: require('../../../assets/covers/water.webp'),
    heritage: require('../../../assets/covers/heritage.webp'),
    meadow: require('../../../assets/covers/meadow.webp'),
};

interface FamilyCoverProps extends Omit<ImageProps, 'source'> {
    familyId: FamilyId;
}

/** The decorative illustration of an activity family. */
export function FamilyCover({ familyId, ...imageProps }: FamilyCoverProps): ReactElement {
    return (
        <Image
            accessibilityLabel=""
            source={COVER_SOURCES[familyId]}
            recyclingKey={familyId}
            {...imageProps}
        />
    );
}
