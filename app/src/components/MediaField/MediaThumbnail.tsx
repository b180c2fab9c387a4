import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaFile } from '../../domain/types';
import { formatDuration } from '../../locales/formatters';
import { Icon, MediaImage, Text } from '../ui';
import { useStyles } from './styles';

interface MediaThumbnailProps {
    file: MediaFile;
    /** Marks a video with its duration instead of a centred play icon. */
    showDuration?: boolean;
}

function VideoMark({ durationS }: Pick<MediaFile, 'durationS'>): ReactElement {
    const styles = useStyles();
    return durationS === null ? (
        <View style={styles.overlayIcon}>
            <Icon name="play" size={20} color="onImage" />
        </View>
    ) : (
        <View style={styles.duration}>
            <Icon name="play" size={14} color="onImage" />
            <Text variant="labelSmall" color="onImage" maxFontSizeMultiplier={1.3}>
                {formatDuration(durationS)}
            </Text>
        </View>
    );
}

/** A square that fills the width of its parent. */
export function MediaThumbnail({ file, showDuration = false }: MediaThumbnailProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.tile}>
            <MediaImage mediaId={file.id} style={styles.image} />
            {file.kind === 'video' && (
                <VideoMark durationS={showDuration ? file.durationS : null} />
            )}
        </View>
    );
}
