import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSessionExpired } from '../../domain/backup/account';
import { useAppSelector } from '../../store/hooks';
import { Button, Text } from '../ui';
import { PanelHeader } from './PanelHeader';
import { RestoreButton } from './RestoreButton';
import { useStyles } from './styles';

export function SignedOutPanel(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isExpired = useAppSelector((state) => isSessionExpired(state.settings));
    return (
        <View style={styles.panel}>
            <PanelHeader
                icon={isExpired ? 'cloud-alert' : 'cloud-lock'}
                title={t(isExpired ? 'backup.sessionExpired' : 'backup.signedOut.title')}
            />
            <Text color="textSecondary">
                {t(isExpired ? 'backup.errors.signInRequired' : 'backup.signedOut.message')}
            </Text>
            <View style={styles.actions}>
                <Button
                    size="small"
                    icon="login"
                    label={t('account.signIn')}
                    onPress={() => navigation.navigate('SignIn')}
                    style={styles.action}
                />
                <RestoreButton />
            </View>
        </View>
    );
}
