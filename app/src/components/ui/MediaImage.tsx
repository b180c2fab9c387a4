import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { getThumbnailPath } from '../../domain/mediaPaths';
import { useDependencies } from '../../providers/DependenciesProvider';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
    mediaId: string;
}

/** The thumbnail of a stored photo or video. */
export function MediaImage({ mediaId, ...imageProps }: MediaImageProps): ReactElement {
    const { documents } = useDependencies();
    return (
        <Image
            accessibilityLabel=""
            source={{ uri: documents.getUri(getThumbnailPath(mediaId)) }}
            recyclingKey={mediaId}
            // A disk cache would keep a copy of the photo after its deletion.
            cachePolicy="memory"
            {...imageProps}
        />
    );
}
