import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SpotFormValues } from '../../domain/spotForm';
import { MAX_NAME_LENGTH } from '../../domain/validation';
import { ActivityItem } from '../ActivityPicker/ActivityItem';
import { translateFormError } from '../JournalForm/formErrors';
import { NoteField } from '../JournalForm/NoteField';
import { Card, Divider, FieldError, RatingInput, SwitchItem, Text, TextField } from '../ui';
import { PositionField } from './PositionField';
import { useStyles } from './styles';

export function SpotFields(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { control } = useFormContext<SpotFormValues>();

    return (
        <>
            <Controller
                control={control}
                name="name"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t('spotEdit.name')}
                        hint={
                            field.value.length > MAX_NAME_LENGTH
                                ? `${field.value.length} / ${MAX_NAME_LENGTH}`
                                : t('common.required')
                        }
                        placeholder={t('spotEdit.namePlaceholder')}
                        autoCorrect={false}
                        returnKeyType="done"
                        value={field.value}
                        error={translateFormError(t, fieldState.error)}
                        onChangeText={field.onChange}
                        onBlur={field.onBlur}
                    />
                )}
            />
            <Card padded={false}>
                <Controller
                    control={control}
                    name="activityId"
                    render={({ field, fieldState }) => (
                        <>
                            <ActivityItem
                                label={t('spotEdit.activity')}
                                value={field.value}
                                onChange={field.onChange}
                            />
                            <FieldError
                                message={translateFormError(t, fieldState.error)}
                                style={styles.rowError}
                            />
                        </>
                    )}
                />
                <Divider />
                <PositionField />
            </Card>
            <Card padded={false}>
                <View style={styles.ratingRow}>
                    <Text variant="bodyMedium">{t('common.rating')}</Text>
                    <Controller
                        control={control}
                        name="rating"
                        render={({ field }) => (
                            <RatingInput value={field.value} onChange={field.onChange} />
                        )}
                    />
                </View>
                <Divider />
                <Controller
                    control={control}
                    name="favourite"
                    render={({ field }) => (
                        <SwitchItem
                            title={t('common.favourite')}
                            value={field.value}
                            onValueChange={field.onChange}
                        />
                    )}
                />
            </Card>
            <NoteField placeholder={t('spotEdit.notePlaceholder')} />
        </>
    );
}
