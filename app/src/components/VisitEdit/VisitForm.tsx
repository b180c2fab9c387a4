import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SpotDetail, Visit } from '../../domain/types';
import { createVisitFormSchema, type VisitFormValues } from '../../domain/visitForm';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppDispatch } from '../../store/hooks';
import { logVisit, updateVisit } from '../../store/journal.thunks';
import { DiscardDialog } from '../JournalForm/DiscardDialog';
import { getSaveErrorCode } from '../JournalForm/formErrors';
import { NoteField } from '../JournalForm/NoteField';
import { SaveFooter } from '../JournalForm/SaveFooter';
import { useDraftAutosave } from '../JournalForm/useDraftAutosave';
import { useSaveFeedback } from '../JournalForm/useSaveFeedback';
import { MediaField } from '../MediaField/MediaField';
import { useAttachments } from '../MediaField/useAttachments';
import { Banner, BottomSheet, waitForOverlayDismissal } from '../ui';
import { DateField } from './DateField';
import { DeleteVisitItem } from './DeleteVisitItem';
import { RewardPreview } from './RewardPreview';
import { VisitHeading } from './VisitHeading';

interface VisitFormProps {
    detail: SpotDetail;
    /** `null` logs a new visit. */
    visit: Visit | null;
    draft: VisitFormValues | null;
    /** Called after the sheet's exit animation. */
    onDismissed: () => void;
}

export function VisitForm({ detail, visit, draft, onDismissed }: VisitFormProps): ReactElement {
    const { t } = useTranslation();
    const { clock } = useDependencies();
    const dispatch = useAppDispatch();
    const showSaveFeedback = useSaveFeedback();
    const [isVisible, setIsVisible] = useState(true);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

    const spotId = detail.spot.id;
    const visitId = visit?.id ?? null;
    const savedMedia = visit ? detail.media.filter((item) => item.visitId === visit.id) : [];
    const [defaultValues] = useState(
        () =>
            draft ?? {
                visitedAt: visit?.visitedAt ?? clock.now(),
                note: visit?.note ?? '',
                media: savedMedia,
            },
    );
    const form = useForm<VisitFormValues, unknown, VisitFormValues>({
        defaultValues,
        resolver: zodResolver(createVisitFormSchema(() => clock.now())),
        mode: 'onChange',
    });
    const { field: media } = useController({ control: form.control, name: 'media' });
    const attachments = useAttachments({
        files: media.value,
        onChange: media.onChange,
        otherMediaCount: detail.media.length - savedMedia.length,
    });
    const autosave = useDraftAutosave(
        { form: 'visit', spotId, visitId },
        form.control,
        draft !== null,
    );

    async function closeSheet(): Promise<void> {
        attachments.cancelPending();
        setIsVisible(false);
        await waitForOverlayDismissal();
        onDismissed();
    }

    /** iOS cannot dismiss the sheet while it still presents a dialog. */
    function closeSheetAfterDialog(): void {
        attachments.cancelPending();
        void waitForOverlayDismissal().then(closeSheet);
    }

    function requestClose(): void {
        if (autosave.hasUnsavedChanges || attachments.isPending) {
            setIsConfirmingDiscard(true);
        } else {
            void closeSheet();
        }
    }

    function discardChanges(): void {
        autosave.discardChanges();
        setIsConfirmingDiscard(false);
        closeSheetAfterDialog();
    }

    async function submitValues(values: VisitFormValues): Promise<void> {
        try {
            const { rewards } = await dispatch(
                visitId ? updateVisit(visitId, values) : logVisit(spotId, values),
            );
            showSaveFeedback(t('visitEdit.saved'), rewards);
            void closeSheet();
        } catch (error) {
            form.setError('root', { message: getSaveErrorCode(error) });
        }
    }

    return (
        <FormProvider {...form}>
            <BottomSheet
                visible={isVisible}
                onClose={requestClose}
                title={t(visit ? 'visitEdit.editTitle' : 'visitEdit.newTitle')}
                footer={
                    <SaveFooter
                        label={t('visitEdit.save')}
                        attachments={attachments}
                        onSave={form.handleSubmit(submitValues)}
                    />
                }
            >
                <VisitHeading detail={detail} visitId={visitId} />
                {draft && (
                    <Banner variant="info" icon="history" message={t('spotEdit.draft.restored')} />
                )}
                <DateField savedVisit={visit} />
                <NoteField placeholder={t('visitEdit.notePlaceholder')} />
                <MediaField attachments={attachments} />
                {visit ? (
                    <DeleteVisitItem visitId={visit.id} onDeleted={closeSheetAfterDialog} />
                ) : (
                    <RewardPreview />
                )}
                <DiscardDialog
                    visible={isConfirmingDiscard}
                    onClose={() => setIsConfirmingDiscard(false)}
                    onDiscard={discardChanges}
                />
            </BottomSheet>
        </FormProvider>
    );
}
