import { render, screen } from '@testing-library/react-native';

import { VideoPlayer } from './videoPlayer.adapter';

const mockPlayer = { play: jest.fn(), pause: jest.fn() };
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));

const PROPS = { uri: 'file:///media/lake.mov', label: 'Video', style: {} };

beforeEach(() => {
    jest.clearAllMocks();
    render(<VideoPlayer {...PROPS} isPlaying />);
});

test('plays while isPlaying is true', () => {
    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('passes the label to the native view as accessibilityLabel', () => {
    expect(screen.root).toHaveProp('accessibilityLabel', 'Video');
});

test('pauses when isPlaying becomes false', () => {
    screen.rerender(<VideoPlayer {...PROPS} isPlaying={false} />);
    expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test('does not call the released player on unmount', () => {
    screen.unmount();
    expect(mockPlayer.pause).not.toHaveBeenCalled();
});
