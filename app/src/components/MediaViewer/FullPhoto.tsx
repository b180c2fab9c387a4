import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getThumbnailPath } from '../../domain/mediaPaths';
import type { MediaFile } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import { Icon, Text } from '../ui';
import { useStyles } from './styles';

interface FullPhotoProps extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'> {
    photo: MediaFile;
    label?: string;
}

/** Fills its parent with a stored photo, displaying the thumbnail until the photo is decoded. */
export function FullPhoto({ photo, label = '', ...imageProps }: FullPhotoProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { documents } = useDependencies();
    const [hasFailed, setHasFailed] = useState(false);

    if (hasFailed) {
        return (
            <View style={styles.unreadable}>
                <Icon name="image-broken-variant" size={40} color="textSecondary" />
                <Text color="textSecondary" align="center">
                    {t('media.unreadable')}
                </Text>
            </View>
        );
    }
    return (
        <Image
            {...imageProps}
            accessible={label !== ''}
            accessibilityLabel={label}
            source={{ uri: documents.getUri(photo.localUri) }}
            placeholder={{ uri: documents.getUri(getThumbnailPath(photo.id)) }}
            placeholderContentFit={imageProps.contentFit}
            // A disk cache would keep a copy of the photo after its deletion.
            cachePolicy="none"
            onError={() => setHasFailed(true)}
            style={styles.fill}
        />
    );
}
