import { useEffect, useState } from 'react';

import type { DraftTarget, DraftValues } from '../../domain/drafts';
import { loadDraft } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';

type StoredDraft<Values> =
    | { status: 'loading' }
    | { status: 'failed'; retryLoading: () => void }
    | { status: 'loaded'; values: Values | null };

/**
 * Reads the draft of `target` on mount. Render its form only when `status` is `loaded`, because a
 * form that opens without the stored draft deletes it.
 */
export function useStoredDraft<Values extends DraftValues>(
    target: DraftTarget,
): StoredDraft<Values> {
    const dispatch = useAppDispatch();
    const [initialTarget] = useState(target);
    const [draft, setDraft] = useState<StoredDraft<Values>>({ status: 'loading' });
    const isLoading = draft.status === 'loading';

    useEffect(() => {
        function retryLoading(): void {
            setDraft({ status: 'loading' });
        }

        if (isLoading) {
            dispatch(loadDraft<Values>(initialTarget)).then(
                (values) => setDraft({ status: 'loaded', values }),
                () => setDraft({ status: 'failed', retryLoading }),
            );
        }
    }, [dispatch, initialTarget, isLoading]);

    return draft;
}
