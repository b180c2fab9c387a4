import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftTarget } from '../../domain/drafts';
import type { RootScreenProps } from '../../navigation/routes';
import { loadLatestDraftTarget } from '../../store/form.thunks';
import { useAppDispatch } from '../../store/hooks';
import { useSnackbar } from '../ui';

/** Offers once, on mount, to continue the form that was unsaved when the app was killed. */
export function useDraftReminder(): void {
    const { t } = useTranslation();
    const navigation = useNavigation<RootScreenProps<'Home'>['navigation']>();
    const dispatch = useAppDispatch();
    const { showSnackbar } = useSnackbar();

    function openDraft(target: DraftTarget): void {
        // The snackbar outlives navigation, and navigating to an open form would replace its params.
        if (navigation.getState()?.routes.some((route) => route.name === 'SpotEdit')) {
            return;
        }
        if (target.form === 'visit') {
            const { spotId, visitId } = target;
            navigation.push('SpotDetail', { spotId, visitForm: { visitId } });
        } else {
            navigation.navigate('SpotEdit', { spotId: target.spotId ?? undefined });
        }
    }

    const showReminder = useEffectEvent((target: DraftTarget) =>
        showSnackbar({
            variant: 'info',
            icon: 'history',
            message: t(
                target.form === 'visit' ? 'visitEdit.draftReminder' : 'spotEdit.draft.title',
            ),
            action: { label: t('common.continue'), onPress: () => openDraft(target) },
        }),
    );

    useEffect(() => {
        // After a failed read, opening the form still restores its draft.
        dispatch(loadLatestDraftTarget()).then(
            (target) => target && showReminder(target),
            () => undefined,
        );
    }, [dispatch]);
}
