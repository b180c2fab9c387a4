import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { selectIsSignedIn } from '../../store/backup.selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/selectors';
import { BackupSection } from '../Backup/BackupSection';
import { DeleteAccountItem } from '../Backup/DeleteAccountItem';
import { TileCacheSection } from '../Map/TileCacheSection';
import { NotificationSetting } from '../Memories/NotificationSetting';
import { TransferItems } from '../Transfer/TransferItems';
import {
    Footnote,
    ListGroup,
    ListItem,
    Logo,
    Screen,
    ScreenHeader,
    SectionHeader,
    Text,
} from '../ui';
import { DeleteAllDataSetting } from './DeleteAllDataSetting';
import { LanguageSetting } from './LanguageSetting';
import { useStyles } from './styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { config } = useDependencies();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isPremium = useAppSelector(selectIsPremium);

    return (
        <Screen
            scrollable
            header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}
        >
            <SectionHeader size="small" title={t('settings.general')} />
            <ListGroup>
                <LanguageSetting />
                <NotificationSetting />
                <ListItem
                    icon="crown-outline"
                    title={t('common.premium')}
                    value={isPremium ? t('settings.premiumActive') : undefined}
                    onPress={() => navigation.navigate('Premium')}
                />
            </ListGroup>

            <BackupSection />
            <TileCacheSection />

            <SectionHeader size="small" title={t('settings.yourData')} />
            <ListGroup>
                <TransferItems />
                <ListItem
                    icon="shield-lock-outline"
                    title={t('settings.privacy.title')}
                    onPress={() => navigation.navigate('Privacy')}
                />
                <DeleteAllDataSetting />
                {isSignedIn && <DeleteAccountItem />}
            </ListGroup>

            <View style={styles.about}>
                <View style={styles.brand}>
                    <Logo size={22} />
                    <Text
                        variant="label"
                        color="primary"
                    >{`${t('common.appName')} ${config.version}`}</Text>
                </View>
                <Footnote text={t('settings.tagline')} />
            </View>
        </Screen>
    );
}
