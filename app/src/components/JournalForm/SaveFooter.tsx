import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CopyProgress } from '../MediaField/useCopyQueue';
import { Banner, Button } from '../ui';
import { translateFormError } from './formErrors';

interface SaveFooterProps {
    label: string;
    /** Saving is disabled while this is not `null`, since it would omit the queued items. */
    copyProgress: CopyProgress | null;
    onSave: () => void;
}

/** The save button and the save error of the enclosing `FormProvider`. */
export function SaveFooter({ label, copyProgress, onSave }: SaveFooterProps): ReactElement {
    const { t } = useTranslation();
    const { errors, isSubmitting, isSubmitSuccessful } = useFormState();
    const errorMessage = translateFormError(t, errors.root);

    return (
        <>
            {errorMessage ? <Banner variant="error" message={errorMessage} /> : null}
            <Button
                label={copyProgress ? t('media.copying', { ...copyProgress }) : label}
                disabled={copyProgress !== null}
                loading={isSubmitting || isSubmitSuccessful}
                onPress={onSave}
            />
        </>
    );
}
