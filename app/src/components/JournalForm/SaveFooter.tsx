import { type ReactElement, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getPendingLabel } from '../MediaField/mediaLabel';
import type { Attachments } from '../MediaField/useAttachments';
import { Banner, Button } from '../ui';
import { translateFormError } from './formErrors';

interface SaveFooterProps {
    label: string;
    /** Saving is disabled while items are pending, since it would omit them. */
    attachments: Attachments;
    onSave: () => Promise<unknown>;
}

/** The save button and the save error of the enclosing `FormProvider`. */
export function SaveFooter({
    label,
    attachments: { isPending, copyProgress },
    onSave,
}: SaveFooterProps): ReactElement {
    const { t } = useTranslation();
    const { errors, isSubmitting, isSubmitSuccessful } = useFormState();
    const errorMessage = translateFormError(t, errors.root);
    const isSavingRef = useRef(false);

    function saveOnce(): void {
        // A busy JavaScript thread receives both presses of a double tap before the next render.
        if (isSavingRef.current) {
            return;
        }
        isSavingRef.current = true;
        Keyboard.dismiss();
        void onSave().finally(() => {
            isSavingRef.current = false;
        });
    }

    return (
        <>
            {errorMessage ? <Banner variant="error" message={errorMessage} /> : null}
            <Button
                label={isPending ? getPendingLabel(t, copyProgress) : label}
                disabled={isPending}
                loading={isSubmitting || isSubmitSuccessful}
                onPress={saveOnce}
            />
        </>
    );
}
