import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { conflictsWithDraft, type SpotFormValues } from '../../domain/spotForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useStoredDraft } from '../JournalForm/useStoredDraft';
import { EmptyState, ErrorState, LoadingState, Screen, ScreenHeader, useSnackbar } from '../ui';
import { SpotForm } from './SpotForm';
import { useSpotFormDefaults } from './useSpotFormDefaults';

export function SpotEditScreen({ navigation, route }: RootScreenProps<'SpotEdit'>): ReactElement {
    const { t } = useTranslation();
    const spotId = route.params.spotId ?? null;
    const defaults = useSpotFormDefaults(route.params);
    const storedDraft = useStoredDraft<SpotFormValues>({ form: 'spot', spotId });
    const [draftChoice, setDraftChoice] = useState<'resume' | 'replace' | null>(null);
    const { hideSnackbar } = useSnackbar();

    // A message from the previous screen, such as the draft reminder, would cover the form.
    useEffect(hideSnackbar, [hideSnackbar]);

    const header = (
        <ScreenHeader
            title={t(spotId ? 'spotEdit.editTitle' : 'spotEdit.newTitle')}
            onClose={navigation.goBack}
        />
    );

    if (defaults.status !== 'loaded' || storedDraft.status !== 'loaded') {
        const failedRead = [defaults, storedDraft].find((read) => read.status === 'failed');
        return (
            <Screen scrollable header={header}>
                {failedRead ? <ErrorState onRetry={failedRead.retryLoading} /> : <LoadingState />}
            </Screen>
        );
    }
    const draft = draftChoice === 'replace' ? null : storedDraft.values;
    if (draft && !draftChoice && conflictsWithDraft(route.params, draft)) {
        const name = draft.name.trim();
        return (
            <Screen scrollable header={header}>
                <EmptyState
                    icon="history"
                    title={t('spotEdit.draft.title')}
                    message={
                        name
                            ? t('spotEdit.draft.namedMessage', { name })
                            : t('spotEdit.draft.message')
                    }
                    primaryAction={{
                        label: t('spotEdit.draft.resume'),
                        onPress: () => setDraftChoice('resume'),
                    }}
                    secondaryAction={{
                        label: t('spotEdit.draft.replace'),
                        onPress: () => setDraftChoice('replace'),
                    }}
                />
            </Screen>
        );
    }
    return (
        <SpotForm
            header={header}
            spotId={spotId}
            initialValues={draft ?? defaults.values}
            initialSources={draft ? [] : defaults.sources}
            isRestored={draft !== null}
            visitMediaCount={defaults.visitMediaCount}
        />
    );
}
