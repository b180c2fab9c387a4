import { useEffect, useRef, useState } from 'react';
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
    const [isDiscarded, setIsDiscarded] = useState(false);
    const previousWriteRef = useRef(Promise.resolve());
    const values = useWatch({ control }) as Values;
    const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
    const hasChanges = isRestored || isDirty;
    // Saving and discarding delete the draft, and a later write would create it again.
    const isPaused = isSubmitting || isSubmitSuccessful || isDiscarded;

    // Typing can be faster than a commit. Skipping superseded values prevents a backlog, which
    // would delay saving and be lost if the app is killed.
    useEffect(() => {
        if (isPaused) {
            return undefined;
        }
        let isSuperseded = false;
        const write = hasChanges ? saveDraft(initialTarget, values) : discardDraft(initialTarget);
        previousWriteRef.current = previousWriteRef.current
            .then(() => (isSuperseded ? undefined : dispatch(write)))
            .catch(ignoreWriteError);
        return () => {
            isSuperseded = true;
        };
    }, [dispatch, initialTarget, values, hasChanges, isPaused]);

    function discardChanges(): void {
        setIsDiscarded(true);
        dispatch(discardDraft(initialTarget)).catch(ignoreWriteError);
    }

    return {
        hasUnsavedChanges: hasChanges && !isSubmitSuccessful,
        discardChanges,
    };
}
