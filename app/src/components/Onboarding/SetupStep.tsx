import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/settings.slice';
import { selectSpotCount } from '../../store/spots.slice';
import { CloudRestoreItem } from '../CloudRestore/CloudRestoreItem';
import { ArchiveRestoreItem } from '../Restore/ArchiveRestoreItem';
import { useLanguageOptions } from '../Settings/useLanguageOptions';
import { useUpdateSettings } from '../Settings/useUpdateSettings';
import { Banner, Button, Footnote, ListGroup, RadioCard, Screen, SectionHeader, Text } from '../ui';
import { PermissionCard } from './PermissionCard';
import { useStyles } from './styles';

export function SetupStep(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { config } = useDependencies();
    const language = useAppSelector(selectLanguage);
    const spotCount = useAppSelector(selectSpotCount);
    const languageOptions = useLanguageOptions();
    const updateSettings = useUpdateSettings();

    return (
        <Screen
            scrollable
            footer={
                <>
                    {spotCount > 0 && (
                        <Banner
                            variant="info"
                            icon="check-circle-outline"
                            title={t('transfer.restore.done')}
                            message={t('common.spotCount', { count: spotCount })}
                        />
                    )}
                    <Button
                        label={t('common.continue')}
                        onPress={() => updateSettings({ onboardingCompleted: true })}
                    />
                </>
            }
        >
            <View style={styles.heading}>
                <Text role="heading" variant="display">
                    {t('onboarding.setup.title')}
                </Text>
                <Text color="textSecondary">{t('onboarding.setup.message')}</Text>
            </View>

            <SectionHeader title={t('settings.language')} />
            <View role="radiogroup" aria-label={t('settings.language')} style={styles.languageGrid}>
                {languageOptions.map(({ key, title, subtitle }) => (
                    <RadioCard
                        key={key}
                        title={title}
                        subtitle={subtitle}
                        selected={key === language}
                        onPress={() => updateSettings({ language: key })}
                        style={styles.languageCard}
                    />
                ))}
            </View>

            <SectionHeader title={t('onboarding.permissions.title')} />
            <PermissionCard portName="photoLibrary" />
            <PermissionCard portName="location" />
            <Footnote text={t('onboarding.permissions.optional')} />

            <SectionHeader title={t('onboarding.restoreHeading')} />
            <ListGroup>
                {config.apiUrl !== null && <CloudRestoreItem />}
                <ArchiveRestoreItem />
            </ListGroup>
        </Screen>
    );
}
