import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { CameraRig } from '../../scene/CameraRig';
import type { ScreenPoint } from '../../scene/view';

/** A touch that moves less than this many points is a tap. */
const TAP_SLOP = 10;

interface GestureHandlers {
    onViewChange: () => void;
    onTap: (point: ScreenPoint) => void;
}

/** One finger orbits; two fingers zoom and pan. */
export function createWorldGesture(
    rig: CameraRig,
    { onViewChange, onTap }: GestureHandlers,
): ComposedGesture {
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(TAP_SLOP)
        .averageTouches(true)
        .onChange(({ changeX, changeY, numberOfPointers }) => {
            if (numberOfPointers > 1) {
                rig.panBy({ x: changeX, y: changeY });
            } else {
                rig.orbitBy({ x: changeX, y: changeY });
            }
            onViewChange();
        });
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => {
            rig.zoomBy(scaleChange, { x: focalX, y: focalY });
            onViewChange();
        });
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onStart(({ x, y }) => onTap({ x, y }));
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
