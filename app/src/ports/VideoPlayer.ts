import type { StyleProp, ViewStyle } from 'react-native';

/** Props of a video view with the platform's playback controls. Mount one at a time. */
export interface VideoPlayerProps {
    uri: string;
    /** Playback starts when this becomes true and pauses when it becomes false. */
    isPlaying: boolean;
    label: string;
    style?: StyleProp<ViewStyle>;
}
