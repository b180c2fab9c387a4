import { DEFAULT_SETTINGS, type Language, type Settings } from '../domain/settings';
import type { KeyValueStore } from '../ports/KeyValueStore';

const SETTINGS_KEY = 'settings';

export interface SettingsStorage {
    get(): Settings;
    /** Applies `changes` at once, and resolves when they are stored. */
    update(changes: Partial<Settings>): Promise<void>;
    /** Restores the defaults of a new installation. */
    reset(): Promise<void>;
    subscribe(listener: (settings: Settings) => void): void;
}

export async function openSettingsStorage(
    keyValueStore: KeyValueStore,
    defaultLanguage: Language,
): Promise<SettingsStorage> {
    const defaults: Settings = { ...DEFAULT_SETTINGS, language: defaultLanguage };
    const storedJson = await keyValueStore.getItem(SETTINGS_KEY);
    const listeners: ((settings: Settings) => void)[] = [];
    let settings: Settings = {
        ...defaults,
        ...(JSON.parse(storedJson ?? '{}') as Partial<Settings>),
    };

    function update(changes: Partial<Settings>): Promise<void> {
        settings = { ...settings, ...changes };
        const write = keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
        listeners.forEach((listener) => listener(settings));
        return write;
    }

    return {
        get: () => settings,
        update,
        reset: () => update(defaults),
        subscribe: (listener) => listeners.push(listener),
    };
}
