import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisitFormValues } from '../../domain/visitForm';
import { useStoredDraft } from '../JournalForm/useStoredDraft';
import { useSnackbar } from '../ui';
import { VisitForm } from './VisitForm';

type VisitSheetProps = Omit<ComponentProps<typeof VisitForm>, 'draft'>;

/** Opens when mounted, with the stored draft if there is one. Unmount it in `onDismissed`. */
export function VisitSheet(props: VisitSheetProps): ReactElement | null {
    const { t } = useTranslation();
    const { showSnackbar } = useSnackbar();
    const draft = useStoredDraft<VisitFormValues>({
        form: 'visit',
        spotId: props.detail.spot.id,
        visitId: props.visit?.id ?? null,
    });

    const reportReadError = useEffectEvent(() => {
        showSnackbar({ variant: 'error', message: t('visitEdit.openFailed') });
        props.onDismissed();
    });

    useEffect(() => {
        if (draft.status === 'failed') {
            reportReadError();
        }
    }, [draft.status]);

    return draft.status === 'loaded' ? <VisitForm {...props} draft={draft.values} /> : null;
}
