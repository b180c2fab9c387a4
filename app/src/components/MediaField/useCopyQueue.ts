import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaSource } from '../../ports/MediaPicker';
import type { MediaCopyResult } from '../../services/mediaFile.service';
import { copyMedia, deleteUnreferencedFiles } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';

export interface CopyProgress {
    /** One-based position of the item that is being copied. */
    position: number;
    total: number;
}

export interface CopyQueue {
    /** The first item is being copied. */
    sources: MediaSource[];
    /** `null` while the queue is empty. */
    progress: CopyProgress | null;
    enqueueSources: (sources: MediaSource[]) => void;
    cancelSources: (predicate: (source: MediaSource) => boolean) => void;
}

/** Copies sources into the app's storage one at a time and reports each result as it arrives. */
export function useCopyQueue(
    initialSources: MediaSource[],
    remainingCount: number,
    onResult: (result: MediaCopyResult) => void,
): CopyQueue {
    const dispatch = useAppDispatch();
    const [{ sources, completedCount }, setQueue] = useState({
        sources: initialSources,
        completedCount: 0,
    });
    const currentSource = sources.at(0);

    const copySource = useEffectEvent((source: MediaSource) =>
        dispatch(copyMedia([source], { remainingCount })),
    );
    const completeSource = useEffectEvent((source: MediaSource, result: MediaCopyResult) => {
        onResult(result);
        setQueue((queue) => ({
            sources: queue.sources.filter((item) => item !== source),
            completedCount: queue.completedCount + 1,
        }));
    });

    useEffect(() => {
        if (!currentSource) {
            return undefined;
        }
        let isCancelled = false;
        void copySource(currentSource).then((result) =>
            isCancelled
                ? dispatch(deleteUnreferencedFiles(result.files))
                : completeSource(currentSource, result),
        );
        return () => {
            isCancelled = true;
        };
    }, [currentSource, dispatch]);

    return {
        sources,
        progress: currentSource
            ? { position: completedCount + 1, total: completedCount + sources.length }
            : null,
        enqueueSources: (addedSources) =>
            setQueue((queue) => ({
                sources: [...queue.sources, ...addedSources],
                completedCount: queue.sources.length > 0 ? queue.completedCount : 0,
            })),
        cancelSources: (predicate) =>
            setQueue((queue) => ({
                ...queue,
                sources: queue.sources.filter((source) => !predicate(source)),
            })),
    };
}
