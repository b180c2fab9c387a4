import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings.slice';
import { Button, Card, Text } from '../ui';
import { useStyles } from './styles';

export function NotOnSaleCard(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { config } = useDependencies();
    const { backupEmail: email } = useAppSelector(selectSettings);
    const canSignIn = config.apiUrl !== null && email === null;
    return (
        <Card style={styles.notOnSale}>
            <Text role="heading" variant="subtitle">
                {t('premium.notOnSale.title')}
            </Text>
            {email !== null && (
                <Text color="textSecondary">{t('premium.notOnSale.signedIn', { email })}</Text>
            )}
            {canSignIn && (
                <>
                    <Text color="textSecondary">{t('premium.notOnSale.signedOut')}</Text>
                    <Button
                        label={t('premium.notOnSale.signIn')}
                        icon="login"
                        onPress={() => navigation.navigate('SignIn')}
                        style={styles.signIn}
                    />
                </>
            )}
        </Card>
    );
}
