import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings.slice';
import { ListItem, OptionSheet } from '../ui';
import { useLanguageOptions } from './useLanguageOptions';
import { useUpdateSettings } from './useUpdateSettings';

export function LanguageSetting(): ReactElement {
    const { t } = useTranslation();
    const language = useAppSelector(selectLanguage);
    const options = useLanguageOptions();
    const updateSettings = useUpdateSettings();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ListItem
                icon="translate"
                title={t('settings.language')}
                value={t(`settings.languages.${language}`)}
                onPress={() => setIsSheetOpen(true)}
            />
            <OptionSheet
                visible={isSheetOpen}
                title={t('settings.language')}
                options={options}
                selectedKey={language}
                onSelect={(key) => updateSettings({ language: key })}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}
