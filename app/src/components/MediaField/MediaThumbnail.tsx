import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaFile } from '../../domain/types';
import { Badge, MediaImage } from '../ui';
import { formatDuration } from './mediaLabel';
import { useStyles } from './styles';

/** A square that fills the width of its parent. */
export function MediaThumbnail({ file }: { file: MediaFile }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.tile}>
            <MediaImage mediaId={file.id} style={styles.image} />
            {file.kind === 'video' && (
                <Badge
                    variant="overlay"
                    icon="play"
                    label={formatDuration(file.durationS)}
                    style={styles.duration}
                />
            )}
        </View>
    );
}
