import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PixelSize, ViewCapture } from '../ports/ViewCapture';

export const viewCapture: ViewCapture = {
    async capturePng(view: View, { width, height }: PixelSize): Promise<string> {
        // iOS takes the size in points and returns a bare path. Android takes pixels.
        const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
        const location = await captureRef(view, {
            format: 'png',
            result: 'tmpfile',
            width: width / scale,
            height: height / scale,
        });
        return location.startsWith('file://') ? location : `file://${location}`;
    },
};
