import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { MemoryDetail } from '../../domain/progress/memories';
import { useMarkMemoriesSeenMutation } from '../../store/memory.queries';

/**
 * Marks `memories` as seen when the screen loses focus or the app enters the background, so that
 * their badges stay until then.
 */
export function useMarkSeenOnLeave(memories: readonly MemoryDetail[]): void {
    const navigation = useNavigation();
    const [markMemoriesSeen] = useMarkMemoriesSeenMutation();

    useEffect(() => {
        const unseenIds = memories.filter((memory) => !memory.seen).map((memory) => memory.id);
        if (unseenIds.length === 0) {
            return undefined;
        }
        const removeBlurListener = navigation.addListener('blur', () =>
            markMemoriesSeen(unseenIds),
        );
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'background' && navigation.isFocused()) {
                void markMemoriesSeen(unseenIds);
            }
        });
        return () => {
            removeBlurListener();
            subscription.remove();
        };
    }, [memories, navigation, markMemoriesSeen]);
}
