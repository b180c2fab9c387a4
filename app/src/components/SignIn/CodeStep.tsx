import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CODE_LENGTH } from '../../domain/backup/account';
import { formatDuration } from '../../locales/formatters';
import { useBackupTexts } from '../Backup/useBackupTexts';
import { useCountdown } from '../Backup/useCountdown';
import { Banner, Button, FieldError, Footnote, Text, TextLink } from '../ui';
import { CodeInput } from './CodeInput';
import { useStyles } from './styles';
import { useCodeForm } from './useCodeForm';

function ExpiryCountdown({ expiresAt }: { expiresAt: number }): ReactElement {
    const { t } = useTranslation();
    const remainingSeconds = useCountdown(expiresAt);
    const text =
        remainingSeconds > 0
            ? t('account.code.expiresIn', { duration: formatDuration(remainingSeconds) })
            : t('account.code.expired');
    return <Footnote icon="clock-outline" text={text} />;
}

interface CodeStepProps {
    email: string;
    onSignedIn: () => void;
}

export function CodeStep({ email, onSignedIn }: CodeStepProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { describeError } = useBackupTexts();
    const { code, expiresAt, status, error, changeCode, submitCode, resendCode } = useCodeForm(
        email,
        onSignedIn,
    );

    return (
        <>
            <View style={styles.introduction}>
                <Text role="heading" variant="display">
                    {t('account.code.title')}
                </Text>
                <View accessible>
                    <Text variant="bodyLarge" color="textSecondary">
                        {t('account.code.message')}
                    </Text>
                    <Text variant="subtitle">{email}</Text>
                </View>
            </View>
            <View style={styles.codeField}>
                <CodeInput
                    label={t('account.code.label')}
                    code={code}
                    isInvalid={status === 'refused'}
                    onChangeText={changeCode}
                />
                {status === 'refused' && <FieldError message={describeError(error)} />}
                <View style={styles.codeFooter}>
                    <ExpiryCountdown expiresAt={expiresAt} />
                    <TextLink
                        label={t(
                            status === 'resending'
                                ? 'account.code.resending'
                                : 'account.code.resend',
                        )}
                        onPress={resendCode}
                    />
                </View>
            </View>
            {status === 'resent' && (
                <Banner
                    variant="info"
                    icon="email-check-outline"
                    message={t('account.code.resent')}
                />
            )}
            {status === 'failed' && <Banner variant="error" message={describeError(error)} />}
            <Button
                label={t('account.signIn')}
                disabled={code.length < CODE_LENGTH || status === 'resending'}
                loading={status === 'verifying'}
                onPress={submitCode}
            />
        </>
    );
}
