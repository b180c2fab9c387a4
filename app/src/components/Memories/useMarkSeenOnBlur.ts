import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { MemoryDetail } from '../../domain/memories';
import { useMarkMemoriesSeenMutation } from '../../store/memory.queries';

/** Marks `memories` as seen when the screen loses focus, so that their badges stay until then. */
export function useMarkSeenOnBlur(memories: readonly MemoryDetail[]): void {
    const navigation = useNavigation();
    const [markMemoriesSeen] = useMarkMemoriesSeenMutation();

    useEffect(() => {
        const unseenIds = memories.filter((memory) => !memory.seen).map((memory) => memory.id);
        return unseenIds.length === 0
            ? undefined
            : navigation.addListener('blur', () => markMemoriesSeen(unseenIds));
    }, [memories, navigation, markMemoriesSeen]);
}
