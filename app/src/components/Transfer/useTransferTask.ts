import { useEffect, useRef, useState } from 'react';

import type { ZipTaskOptions } from '../../ports/ZipArchiver';

type Task = (options: Required<ZipTaskOptions>) => Promise<void>;

interface TransferTask {
    /** A fraction from 0 to 1 while the task runs, else `null`. */
    progress: number | null;
    /** Why the last task failed, else `null`. A cancelled task has not failed. */
    error: unknown;
    /** Does nothing while another task runs. */
    runTask: (task: Task) => Promise<void>;
    cancelTask: () => void;
}

/** Tracks one long task at a time, and aborts its signal when the component unmounts. */
export function useTransferTask(): TransferTask {
    const controllerRef = useRef<AbortController | null>(null);
    const [progress, setProgress] = useState<number | null>(null);
    const [error, setError] = useState<unknown>(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    async function runTask(task: Task): Promise<void> {
        if (controllerRef.current) {
            return;
        }
        const controller = new AbortController();
        controllerRef.current = controller;
        setError(null);
        setProgress(0);
        try {
            await task({ onProgress: setProgress, signal: controller.signal });
        } catch (taskError) {
            setError(controller.signal.aborted ? null : taskError);
        } finally {
            controllerRef.current = null;
            setProgress(null);
        }
    }

    return {
        progress,
        error,
        runTask,
        cancelTask: () => controllerRef.current?.abort(),
    };
}
