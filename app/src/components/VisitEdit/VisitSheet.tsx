import type { ComponentProps, ReactElement } from 'react';

import type { VisitFormValues } from '../../domain/visitForm';
import { useStoredDraft } from '../JournalForm/useStoredDraft';
import { VisitForm } from './VisitForm';

type VisitSheetProps = Omit<ComponentProps<typeof VisitForm>, 'draft'>;

/** Opens when mounted, with the stored draft if there is one. Unmount it in `onDismissed`. */
export function VisitSheet(props: VisitSheetProps): ReactElement | null {
    const draft = useStoredDraft<VisitFormValues>({
        form: 'visit',
        spotId: props.detail.spot.id,
        visitId: props.visit?.id ?? null,
    });
    return draft === undefined ? null : <VisitForm {...props} draft={draft} />;
}
