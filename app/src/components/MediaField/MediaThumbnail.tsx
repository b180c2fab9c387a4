import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaFile } from '../../domain/types';
import { Badge, MediaImage } from '../ui';
import { useStyles } from './styles';

function formatDuration(durationS: number): string {
    const seconds = Math.round(durationS);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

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
                    label={file.durationS === null ? '' : formatDuration(file.durationS)}
                    style={styles.duration}
                />
            )}
        </View>
    );
}
