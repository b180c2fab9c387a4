/** The preview's settings. Each is a control in the panel and a URL parameter of the same name. */

interface OptionDefinition {
    label: string;
    /** The first choice is the default. An option without choices is free text. */
    choices?: readonly string[];
    defaultValue?: string;
    inputType?: 'datetime-local';
    /** The option is read when the app starts, so changing it reloads the app. */
    isStartupOption?: boolean;
}

const OFF_ON = ['0', '1'] as const;
const ON_OFF = ['1', '0'] as const;

const DEFINITIONS = {
    demo: {
        label: 'Demo journal (fills an empty journal)',
        choices: OFF_ON,
        isStartupOption: true,
    },
    world: { label: 'Generated journal (spots,visit days[,family])', isStartupOption: true },
    onboarded: { label: 'Skip onboarding', choices: OFF_ON, isStartupOption: true },
    language: { label: 'Language', choices: ['', 'en', 'fr', 'de', 'it'], isStartupOption: true },
    date: { label: 'Date and time', inputType: 'datetime-local' },
    position: { label: 'Position', defaultValue: '46.6021, 8.229' },
    accuracy: { label: 'Accuracy in metres', defaultValue: '8' },
    heading: { label: 'Compass heading (empty: no compass)', defaultValue: '0' },
    location: {
        label: 'Location permission',
        choices: ['granted', 'approximate', 'undetermined', 'denied'],
    },
    gps: { label: 'GPS', choices: ['working', 'staleFix', 'noSignal', 'servicesOff'] },
    photoAccess: {
        label: 'Photo permission',
        choices: ['granted', 'limited', 'undetermined', 'denied'],
    },
    photos: {
        label: 'Photo library',
        choices: ['demo', 'slow', 'large', 'single', 'untagged', 'locationDenied', 'empty'],
    },
    notifications: {
        label: 'Notification permission',
        choices: ['undetermined', 'granted', 'denied'],
    },
    premium: { label: 'Premium (1 grants, 0 lapses)', choices: ['', '1', '0'] },
    billing: {
        label: 'Billing',
        choices: ['success', 'cancel', 'pending', 'failure', 'unreachable', 'slow', 'notOnSale'],
    },
    network: { label: 'Network', choices: ['wifi', 'cellular', 'airplane'] },
    diskFull: { label: 'Disk full', choices: OFF_ON },
    database: { label: 'Database', choices: ['working', 'failing', 'stalled'] },
    gl: { label: '3D graphics', choices: ['working', 'failing'], isStartupOption: true },
    mapsKey: { label: 'Android Maps key', choices: ON_OFF, isStartupOption: true },
    apiPort: { label: 'Server port', defaultValue: '8000', isStartupOption: true },
} as const satisfies Record<string, OptionDefinition>;

export type OptionName = keyof typeof DEFINITIONS;

export type PreviewOptions = {
    [Name in OptionName]: (typeof DEFINITIONS)[Name] extends { choices: readonly (infer Choice)[] }
        ? Choice
        : string;
};

export const OPTION_DEFINITIONS: Record<OptionName, OptionDefinition> = DEFINITIONS;
export const OPTION_NAMES = Object.keys(DEFINITIONS) as OptionName[];

export function readPreviewOptions(search: string): PreviewOptions {
    const parameters = new URLSearchParams(search);
    const entries = OPTION_NAMES.map((name) => {
        const { choices, defaultValue } = OPTION_DEFINITIONS[name];
        return [name, parameters.get(name) ?? choices?.[0] ?? defaultValue ?? ''];
    });
    return Object.fromEntries(entries) as PreviewOptions;
}

/** Stores `changes` in the window's URL, so that they apply again after a reload. */
export function writePreviewOptions(changes: Partial<PreviewOptions>): void {
    const url = new URL(window.location.href);
    Object.entries(changes).forEach(([name, value]) => url.searchParams.set(name, value));
    window.history.replaceState(null, '', url);
}
