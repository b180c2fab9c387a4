import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useStyles } from './LibraryImage.styles';

interface LibraryImageProps {
    assetId: string;
    style: ImageProps['style'];
}

/** A decorative thumbnail of a library photo. It is never written to the image disk cache. */
export function LibraryImage({ assetId, style }: LibraryImageProps): ReactElement {
    const styles = useStyles();
    const { photoLibrary } = useDependencies();
    return (
        <Image
            accessibilityLabel=""
            source={{ uri: photoLibrary.getImageUri(assetId) }}
            recyclingKey={assetId}
            cachePolicy="memory"
            style={[styles.image, style]}
        />
    );
}
