import { useTranslation } from 'react-i18next';

import { chooseLanguage } from '../domain/settings';
import { type Formatters, getFormatters } from './formatters';

export function useFormatters(): Formatters {
    const { i18n } = useTranslation();
    return getFormatters(chooseLanguage([i18n.language]));
}
