import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../domain/settings';
import { createI18n } from '../locales/i18n';

interface LanguageProviderProps {
    language: Language;
    children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
    const [i18n] = useState(() => createI18n(language));

    useEffect(() => {
        if (i18n.language !== language) {
            void i18n.changeLanguage(language);
        }
    }, [i18n, language]);

    return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
