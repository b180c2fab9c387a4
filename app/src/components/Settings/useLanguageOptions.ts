import { useTranslation } from 'react-i18next';

import { isLanguage, type Language, LANGUAGES } from '../../domain/settings';
import { useDependencies } from '../../providers/DependenciesProvider';

interface LanguageOption {
    key: Language;
    /** The language's own name, which stays readable whichever language is active. */
    title: string;
    subtitle: string;
}

export function useLanguageOptions(): LanguageOption[] {
    const { t } = useTranslation();
    const deviceLanguage = useDependencies().getDeviceLanguages().find(isLanguage);

    return LANGUAGES.map((key) => ({
        key,
        title: t(`settings.languages.${key}`, { lng: key }),
        subtitle: t(
            key === deviceLanguage ? 'settings.deviceLanguage' : `settings.languages.${key}`,
        ),
    }));
}
