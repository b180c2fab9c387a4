import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Viewport } from '../../scene/view';

/** The island starts this far below the top inset, clear of the title and the badge. */
const FRAME_TOP_OFFSET = 80;

/** Its lowest tip may reach behind the card. */
const FOOTER_OVERLAP = 18;

/** With very large text the card covers part of the island rather than shrinking it further. */
const MIN_FRAME_HEIGHT = 220;

interface ViewportLayout {
    /** Null until both views are measured. */
    viewport: Viewport | null;
    onScreenLayout: (event: LayoutChangeEvent) => void;
    onFooterLayout: (event: LayoutChangeEvent) => void;
}

export function useViewport(): ViewportLayout {
    const insets = useSafeAreaInsets();
    const [screen, setScreen] = useState<LayoutRectangle | null>(null);
    const [footerHeight, setFooterHeight] = useState(0);

    const viewport = useMemo(() => {
        if (!screen || footerHeight === 0) {
            return null;
        }
        const frameTop = insets.top + FRAME_TOP_OFFSET;
        const frameBottom = Math.max(
            frameTop + MIN_FRAME_HEIGHT,
            screen.height - footerHeight + FOOTER_OVERLAP,
        );
        return { width: screen.width, height: screen.height, frameTop, frameBottom };
    }, [screen, footerHeight, insets.top]);

    // A hidden screen reports an empty layout, which is ignored so that the scene stays mounted.
    return {
        viewport,
        onScreenLayout({ nativeEvent: { layout } }) {
            if (layout.height > 0) {
                setScreen(layout);
            }
        },
        onFooterLayout({ nativeEvent: { layout } }) {
            if (layout.height > 0) {
                setFooterHeight(layout.height);
            }
        },
    };
}
