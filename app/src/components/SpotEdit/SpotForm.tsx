import { zodResolver } from '@hookform/resolvers/zod';
import {
    type NavigationAction,
    StackActions,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { type SpotFormOutput, spotFormSchema, type SpotFormValues } from '../../domain/spotForm';
import type { MediaSource } from '../../ports/MediaPicker';
import type { SpotChange } from '../../services/spotAction';
import { acceptSuggestion } from '../../store/discovery.thunks';
import { useAppDispatch } from '../../store/hooks';
import { createSpot, updateSpot } from '../../store/journal.thunks';
import type { AppThunk } from '../../store/types';
import { DiscardDialog } from '../JournalForm/DiscardDialog';
import { getSaveErrorCode } from '../JournalForm/formErrors';
import { SaveFooter } from '../JournalForm/SaveFooter';
import { useDraftAutosave } from '../JournalForm/useDraftAutosave';
import { useSaveFeedback } from '../JournalForm/useSaveFeedback';
import { MediaField } from '../MediaField/MediaField';
import { useAttachments } from '../MediaField/useAttachments';
import { Banner, Screen } from '../ui';
import { SpotFields } from './SpotFields';
import { SuggestionSection } from './SuggestionSection';

interface SpotFormProps {
    header: ReactElement;
    /** `null` creates a spot. */
    spotId: string | null;
    initialValues: SpotFormValues;
    /** Items that start copying when the form opens. */
    initialSources: MediaSource[];
    /** Whether `initialValues` come from a draft. */
    isRestored: boolean;
    visitMediaCount: number;
}

function saveSpot(
    spotId: string | null,
    { suggestionId, addsPastVisits, ...input }: SpotFormOutput,
): AppThunk<SpotChange> {
    if (spotId) {
        return updateSpot(spotId, input);
    }
    return suggestionId
        ? acceptSuggestion({ ...input, suggestionId, addsPastVisits })
        : createSpot(input);
}

export function SpotForm({
    header,
    spotId,
    initialValues,
    initialSources,
    isRestored,
    visitMediaCount,
}: SpotFormProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const showSaveFeedback = useSaveFeedback();
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

    const form = useForm<SpotFormValues, unknown, SpotFormOutput>({
        defaultValues: initialValues,
        resolver: zodResolver(spotFormSchema),
        mode: 'onTouched',
    });
    const { field: media } = useController({ control: form.control, name: 'media' });
    const attachments = useAttachments({
        files: media.value,
        onChange: media.onChange,
        otherMediaCount: visitMediaCount,
        initialSources,
    });
    const draft = useDraftAutosave({ form: 'spot', spotId }, form.control, isRestored);

    usePreventRemove(
        (draft.hasUnsavedChanges || attachments.isPending) && !exitAction,
        ({ data }) => setBlockedAction(data.action),
    );
    // Navigating in an effect lets the guard above be lifted first.
    useEffect(() => {
        if (exitAction) {
            navigation.dispatch(exitAction);
        }
    }, [exitAction, navigation]);

    async function submitValues(output: SpotFormOutput): Promise<void> {
        try {
            const { summary, rewards } = await dispatch(saveSpot(spotId, output));
            showSaveFeedback(t('spotEdit.saved'), rewards);
            setExitAction(
                spotId
                    ? StackActions.pop()
                    : StackActions.replace('SpotDetail', { spotId: summary.id }),
            );
        } catch (error) {
            const errorCode = getSaveErrorCode(error);
            form.setError('root', { message: errorCode });
            if (errorCode === 'spotLimitReached') {
                navigation.navigate('Premium', { reason: 'spots' });
            }
        }
    }

    function revealErrors(errors: FieldErrors<SpotFormValues>): void {
        if (errors.name ?? errors.activityId ?? errors.position) {
            scrollRef.current?.scrollTo({ y: 0 });
        }
    }

    function discardChanges(): void {
        attachments.cancelPending();
        draft.discardChanges();
        setExitAction(blockedAction);
    }

    return (
        <FormProvider {...form}>
            <Screen
                scrollable
                scrollRef={scrollRef}
                header={header}
                footer={
                    <SaveFooter
                        label={t('spotEdit.save')}
                        attachments={attachments}
                        onSave={() => form.handleSubmit(submitValues, revealErrors)()}
                    />
                }
            >
                {isRestored && (
                    <Banner variant="info" icon="history" message={t('spotEdit.draft.restored')} />
                )}
                <SpotFields />
                {initialValues.suggestionId !== null && (
                    <SuggestionSection
                        suggestionId={initialValues.suggestionId}
                        attachments={attachments}
                    />
                )}
                <MediaField attachments={attachments} />
            </Screen>
            <DiscardDialog
                visible={blockedAction !== null && !exitAction}
                onClose={() => setBlockedAction(null)}
                onDiscard={discardChanges}
            />
        </FormProvider>
    );
}
