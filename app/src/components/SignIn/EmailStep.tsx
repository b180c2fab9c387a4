import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { emailSchema } from '../../domain/backup/account';
import { hasBackupErrorCode } from '../../domain/backup/backupError';
import { requestCode } from '../../store/account.thunks';
import { useAppDispatch } from '../../store/hooks';
import { useBackupTexts } from '../Backup/useBackupTexts';
import { Banner, Button, Text, TextField } from '../ui';
import { useStyles } from './styles';

const resolver = zodResolver(z.object({ email: emailSchema }));

interface EmailStepProps {
    initialEmail: string;
    isRestoring: boolean;
    onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isRestoring, onCodeSent }: EmailStepProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { describeError } = useBackupTexts();
    const dispatch = useAppDispatch();
    const { control, handleSubmit, setError, formState } = useForm({
        resolver,
        defaultValues: { email: initialEmail },
    });
    const { field, fieldState } = useController({ control, name: 'email' });
    const requestError = formState.errors.root?.message;

    const submitForm = handleSubmit(async ({ email }) => {
        try {
            await dispatch(requestCode(email));
            onCodeSent(email);
        } catch (error) {
            const isAddressRefused = hasBackupErrorCode(error, 'invalidRequest');
            setError(isAddressRefused ? 'email' : 'root', { message: describeError(error) });
        }
    });

    return (
        <>
            <View style={styles.introduction}>
                <Text role="heading" variant="display">
                    {t('account.email.title')}
                </Text>
                <Text variant="bodyLarge" color="textSecondary">
                    {t(isRestoring ? 'account.email.restoreMessage' : 'account.email.message')}
                </Text>
            </View>
            <TextField
                autoFocus
                label={t('account.email.label')}
                placeholder={t('account.email.placeholder')}
                error={fieldState.invalid ? t('account.email.invalid') : null}
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
            />
            {requestError ? <Banner variant="error" message={requestError} /> : null}
            <Button
                label={t(requestError ? 'common.retry' : 'account.email.send')}
                loading={formState.isSubmitting}
                onPress={submitForm}
            />
        </>
    );
}
