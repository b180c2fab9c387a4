export interface SystemLinks {
    /** Rejects when no installed app handles `url`. */
    openUrl(url: string): Promise<void>;
    /** Opens the app's page in the system settings. */
    openSettings(): Promise<void>;
}
