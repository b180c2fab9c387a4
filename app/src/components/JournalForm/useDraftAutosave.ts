import { useEffect, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import type { DraftTarget, DraftValues } from '../../domain/drafts';
import { discardDraft, saveDraft } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';

interface DraftAutosave {
    hasUnsavedChanges: boolean;
    discardChanges: () => void;
}

/** The form keeps its values when a draft write fails, and saving it reports the storage error. */
function ignoreWriteError(): void {}

/** Stores the form's values as the draft of `target` after each change. */
export function useDraftAutosave<Values extends DraftValues, Output>(
    target: DraftTarget,
    control: Control<Values, unknown, Output>,
    isRestored: boolean,
): DraftAutosave {
    const dispatch = useAppDispatch();
    const [initialTarget] = useState(target);
    const values = useWatch({ control }) as Values;
    const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
    const hasChanges = isRestored || isDirty;
    // Saving deletes the draft, and a later write would create it again.
    const isPaused = isSubmitting || isSubmitSuccessful;

    useEffect(() => {
        if (!isPaused) {
            dispatch(
                hasChanges ? saveDraft(initialTarget, values) : discardDraft(initialTarget),
            ).catch(ignoreWriteError);
        }
    }, [dispatch, initialTarget, values, hasChanges, isPaused]);

    return {
        hasUnsavedChanges: hasChanges && !isSubmitSuccessful,
        discardChanges: () => void dispatch(discardDraft(initialTarget)).catch(ignoreWriteError),
    };
}
