import { useEffect, useRef, useState } from 'react';

import type { MediaFile } from '../../domain/types';
import { MAX_MEDIA_PER_SPOT } from '../../domain/validation';
import type { MediaSource } from '../../ports/MediaPicker';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { MediaRejection } from '../../services/mediaFile.service';
import { deleteUnreferencedFiles } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';
import { type CopyProgress, useCopyQueue } from './useCopyQueue';
import { useMediaPicker } from './useMediaPicker';

interface AttachmentsOptions {
    files: MediaFile[];
    onChange: (files: MediaFile[]) => void;
    /** The spot's media outside this form, which counts towards the same limit. */
    otherMediaCount: number;
    initialSources?: MediaSource[];
}

export interface Attachments {
    files: MediaFile[];
    queuedSources: MediaSource[];
    /** Whether a selection is being picked or copied, and is therefore missing from `files`. */
    isPending: boolean;
    copyProgress: CopyProgress | null;
    /** How many more items the spot can hold after the queued ones. */
    freeSlotCount: number;
    /** The items of the latest selection that were not added. */
    rejections: MediaRejection[];
    hasPickFailed: boolean;
    pickSources: () => Promise<void>;
    addSources: (sources: MediaSource[]) => void;
    removeFile: (mediaId: string) => void;
    /** Removes library assets, whether they are copied or still queued. */
    removeAssets: (assetIds: string[]) => void;
    cancelPending: () => void;
}

/** The state and actions behind a `MediaField`. */
export function useAttachments({
    files,
    onChange,
    otherMediaCount,
    initialSources = [],
}: AttachmentsOptions): Attachments {
    const dispatch = useAppDispatch();
    const { mediaPicker } = useDependencies();
    const [rejections, setRejections] = useState<MediaRejection[]>([]);
    const pickedSourcesRef = useRef<MediaSource[]>([]);
    const knownFilesRef = useRef([...files]);

    const remainingCount = MAX_MEDIA_PER_SPOT - otherMediaCount - files.length;
    const queue = useCopyQueue(initialSources, remainingCount, (result) => {
        knownFilesRef.current.push(...result.files);
        onChange([...files, ...result.files]);
        setRejections((previous) => [...previous, ...result.rejections]);
    });
    const freeSlotCount = Math.max(0, remainingCount - queue.sources.length);
    const isCopying = queue.progress !== null;

    useEffect(() => {
        const pickedSources = pickedSourcesRef.current;
        return isCopying ? () => void mediaPicker.releaseMedia(pickedSources.splice(0)) : undefined;
    }, [isCopying, mediaPicker]);

    // When the form closes, a file that is neither saved nor in a draft was removed or discarded.
    useEffect(() => {
        const knownFiles = knownFilesRef.current;
        return () => void dispatch(deleteUnreferencedFiles(knownFiles));
    }, [dispatch]);

    function addSources(sources: MediaSource[]): void {
        setRejections([]);
        queue.enqueueSources(sources);
    }

    const picker = useMediaPicker((sources) => {
        pickedSourcesRef.current.push(...sources);
        addSources(sources);
    });

    function cancelPending(): void {
        picker.cancelPicking();
        queue.cancelSources(() => true);
    }

    function removeAssets(assetIds: string[]): void {
        function isRemoved({ assetId }: { assetId: string | null }): boolean {
            return assetId !== null && assetIds.includes(assetId);
        }
        queue.cancelSources(isRemoved);
        onChange(files.filter((file) => !isRemoved(file)));
    }

    return {
        files,
        queuedSources: queue.sources,
        isPending: isCopying || picker.status === 'picking',
        copyProgress: queue.progress,
        freeSlotCount,
        rejections,
        hasPickFailed: picker.status === 'failed',
        pickSources: () => picker.openPicker(freeSlotCount),
        addSources,
        removeFile: (mediaId) => onChange(files.filter((file) => file.id !== mediaId)),
        removeAssets,
        cancelPending,
    };
}
