import type { View } from 'react-native';

export type CapturedView = View;

export interface PixelSize {
    width: number;
    height: number;
}

export interface ViewCapture {
    /**
     * Draws `view` at `size` and resolves with the URI of a temporary PNG file. The view must be
     * mounted with `collapsable={false}`, and its images must have loaded.
     */
    capturePng(view: CapturedView, size: PixelSize): Promise<string>;
}
