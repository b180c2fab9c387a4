import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { Footnote, Screen, ScreenHeader } from '../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useStyles } from './styles';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const [email, setEmail] = useState('');
    const [step, setStep] = useState<'email' | 'code' | 'completed'>('email');
    const isRestoring = route.params?.next === 'restore';

    // Going back from the code returns to the address, so that a typing error can be corrected.
    usePreventRemove(step === 'code', () => setStep('email'));

    useEffect(() => {
        if (step === 'completed' && isRestoring) {
            navigation.replace('CloudRestore');
        } else if (step === 'completed') {
            navigation.goBack();
        }
    }, [step, isRestoring, navigation]);

    function showCodeStep(recipient: string): void {
        setEmail(recipient);
        setStep('code');
    }

    function completeSignIn(): void {
        setStep('completed');
        haptics.playEffect('success');
    }

    return (
        <Screen
            scrollable
            header={<ScreenHeader onBack={navigation.goBack} />}
            contentStyle={styles.content}
        >
            {step === 'email' ? (
                <EmailStep
                    initialEmail={email}
                    isRestoring={isRestoring}
                    onCodeSent={showCodeStep}
                />
            ) : (
                <CodeStep email={email} onSignedIn={completeSignIn} />
            )}
            <Footnote text={t('account.onlyForBackup')} />
        </Screen>
    );
}
