import { useEffect, useState } from 'react';

import type { DraftTarget, DraftValues } from '../../domain/drafts';
import { loadDraft } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';

/** Returns the draft stored when the component mounted, `null` for none, `undefined` until read. */
export function useStoredDraft<Values extends DraftValues>(
    target: DraftTarget,
): Values | null | undefined {
    const dispatch = useAppDispatch();
    const [initialTarget] = useState(target);
    const [draft, setDraft] = useState<Values | null>();

    useEffect(() => {
        dispatch(loadDraft<Values>(initialTarget)).then(setDraft, () => setDraft(null));
    }, [dispatch, initialTarget]);

    return draft;
}
