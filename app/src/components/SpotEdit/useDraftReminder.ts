import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredDraft } from '../JournalForm/useStoredDraft';
import { useSnackbar } from '../ui';

/** Offers once, on mount, to continue a new spot that was unsaved when the app was killed. */
export function useDraftReminder(): void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showSnackbar } = useSnackbar();
    const hasDraft = Boolean(useStoredDraft({ form: 'spot', spotId: null }));

    function openDraft(): void {
        // The snackbar outlives navigation, and navigating to an open form would replace its params.
        const isFormOpen = navigation.getState()?.routes.some((route) => route.name === 'SpotEdit');
        if (!isFormOpen) {
            navigation.navigate('SpotEdit', {});
        }
    }

    const showReminder = useEffectEvent(() =>
        showSnackbar({
            variant: 'info',
            icon: 'history',
            message: t('spotEdit.draft.title'),
            action: {
                label: t('common.continue'),
                onPress: openDraft,
            },
        }),
    );

    useEffect(() => {
        if (hasDraft) {
            showReminder();
        }
    }, [hasDraft]);
}
