import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/validation';
import { useFormatters } from '../../locales/useFormatters';
import { TextField } from '../ui';
import { translateFormError } from './formErrors';

/** The `note` of the enclosing `FormProvider`. `maxLength` would cut pasted text silently. */
export function NoteField({ placeholder }: { placeholder: string }): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<{ note: string }>({ name: 'note' });

    return (
        <TextField
            multiline
            ref={ref}
            label={t('spotEdit.note')}
            hint={`${formatNumber(value.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`}
            placeholder={placeholder}
            value={value}
            error={translateFormError(t, fieldState.error)}
            onChangeText={onChange}
            onBlur={onBlur}
        />
    );
}
