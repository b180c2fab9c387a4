// Hermes has no Intl.PluralRules, and without it i18next applies English plural rules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/settings';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

interface Messages {
    [key: string]: string | Messages;
}

/** French and Italian have a `many` plural category for millions. It reads like `other` here. */
function addManyPluralForms(messages: Messages): Messages {
    const result: Messages = {};
    for (const [key, value] of Object.entries(messages)) {
        result[key] = typeof value === 'string' ? value : addManyPluralForms(value);
        if (key.endsWith('_other')) {
            result[key.replace(/_other$/, '_many')] = value;
        }
    }
    return result;
}

export function createI18n(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        resources: {
            en: { translation: en },
            fr: { translation: addManyPluralForms(fr) },
            de: { translation: de },
            it: { translation: addManyPluralForms(it) },
        },
        // React Native renders strings as text, so HTML escaping would corrupt names.
        interpolation: { escapeValue: false },
    });
    return instance;
}
