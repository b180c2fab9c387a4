import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { clamp } from '../../domain/numbers';
import type { Media } from '../../domain/types';
import { useStyles } from './styles';

interface MediaPagerProps {
    media: Media[];
    activeIndex: number;
    onIndexChange: (index: number) => void;
    renderPage: (item: Media, index: number) => ReactElement;
    scrollEnabled?: boolean;
    ref?: Ref<FlatList<Media>>;
}

/** Pages of the screen's width. Only the active page and its neighbours are mounted. */
export function MediaPager({
    media,
    activeIndex,
    onIndexChange,
    renderPage,
    ...listProps
}: MediaPagerProps): ReactElement {
    const styles = useStyles();
    const { width } = useSafeAreaFrame();
    const [height, setHeight] = useState<number>();
    const [initialIndex] = useState(activeIndex);

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const index = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(clamp(index, 0, media.length - 1));
    }

    return (
        <FlatList
            {...listProps}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={media}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            onScroll={handleScroll}
            scrollEventThrottle={32}
            renderItem={({ item, index }) => (
                <View style={[styles.page, { width, height }]}>{renderPage(item, index)}</View>
            )}
            style={styles.fill}
        />
    );
}
