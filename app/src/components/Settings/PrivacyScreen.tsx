import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import {
    Card,
    type IconName,
    IconTile,
    InfoCard,
    Screen,
    ScreenHeader,
    SectionHeader,
    Text,
} from '../ui';
import { useStyles } from './styles';

const TOPIC_ICONS = {
    maps: 'map-outline',
    crashReports: 'bug-outline',
    email: 'email-outline',
    backup: 'cloud-upload-outline',
    deviceBackup: 'cellphone-arrow-down',
    sharing: 'share-variant-outline',
    deletion: 'trash-can-outline',
} satisfies Record<string, IconName>;

function PrivacyTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
    const { t } = useTranslation();
    return (
        <InfoCard
            icon={TOPIC_ICONS[topic]}
            title={t(`settings.privacy.${topic}.title`)}
            message={t(`settings.privacy.${topic}.message`)}
        />
    );
}

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();

    return (
        <Screen
            scrollable
            header={<ScreenHeader title={t('settings.privacy.title')} onBack={navigation.goBack} />}
        >
            <Card variant="inverse" style={styles.privacySummary}>
                <IconTile variant="highlight" icon="shield-lock" />
                <Text role="heading" variant="title" color="onInverseSurface">
                    {t('settings.privacy.summary.title')}
                </Text>
                <Text color="onInverseSurface">{t('settings.privacy.summary.message')}</Text>
            </Card>

            <SectionHeader title={t('settings.privacy.outboundHeading')} />
            <PrivacyTopic topic="maps" />
            <PrivacyTopic topic="crashReports" />
            <PrivacyTopic topic="email" />
            <PrivacyTopic topic="backup" />
            <PrivacyTopic topic="deviceBackup" />

            <SectionHeader title={t('settings.privacy.controlHeading')} />
            <PrivacyTopic topic="sharing" />
            <PrivacyTopic topic="deletion" />
        </Screen>
    );
}
