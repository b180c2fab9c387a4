export interface WakeLock {
    /** Keeps the screen on while `task` runs, because the system suspends a locked phone's apps. */
    keepAwake<Result>(task: () => Promise<Result>): Promise<Result>;
}
