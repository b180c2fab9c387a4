import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';

import type { VideoPlayerProps } from '../ports/VideoPlayer';

export function VideoPlayer({ uri, isPlaying, label, style }: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer(uri);

    // No cleanup function: the hook has already released the player when the view unmounts.
    useEffect(() => {
        if (isPlaying) {
            player.play();
        } else {
            player.pause();
        }
    }, [player, isPlaying]);

    return (
        <VideoView
            player={player}
            accessibilityLabel={label}
            contentFit="contain"
            surfaceType="textureView"
            nativeControls
            style={style}
        />
    );
}
