import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SuggestionCandidate } from '../../domain/suggestions';
import { useDependencies } from '../../providers/DependenciesProvider';
import { dismissSuggestion, openSuggestion, undoDismissal } from '../../store/discovery.thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanAddSpot } from '../../store/selectors';
import { useSnackbar } from '../ui';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface SuggestionActions {
    acceptCandidate: (candidate: SuggestionCandidate) => void;
    dismissCandidate: (candidate: SuggestionCandidate) => void;
}

export function useSuggestionActions(): SuggestionActions {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const { showSnackbar } = useSnackbar();
    const canAddSpot = useAppSelector(selectCanAddSpot);
    const { clock } = useDependencies();
    const lastDismissedAtRef = useRef(0);

    return useMemo(() => {
        function showFailure(): void {
            showSnackbar({ message: t('common.saveFailed'), variant: 'error' });
        }

        function offerUndo(suggestionId: string): void {
            showSnackbar({
                message: t('discovery.suggestions.dismissed'),
                variant: 'info',
                icon: 'eye-off-outline',
                action: {
                    label: t('common.undo'),
                    onPress: () => void dispatch(undoDismissal(suggestionId)).catch(showFailure),
                },
            });
        }

        function acceptCandidate(candidate: SuggestionCandidate): void {
            if (!canAddSpot) {
                navigation.navigate('Premium', { reason: 'spots' });
                return;
            }
            dispatch(openSuggestion(candidate)).then(
                (suggestionId) => navigation.navigate('SpotEdit', { suggestionId }),
                showFailure,
            );
        }

        function dismissCandidate(candidate: SuggestionCandidate): void {
            // The next card moves into the gap, where the second tap of a double tap would hit it.
            if (Math.abs(clock.now() - lastDismissedAtRef.current) < DOUBLE_TAP_INTERVAL_MS) {
                return;
            }
            lastDismissedAtRef.current = clock.now();
            dispatch(dismissSuggestion(candidate)).then(offerUndo, showFailure);
        }

        return { acceptCandidate, dismissCandidate };
    }, [canAddSpot, clock, dispatch, navigation, showSnackbar, t]);
}
