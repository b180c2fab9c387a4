import { useTranslation } from 'react-i18next';

import type { Rewards } from '../../domain/progress/rewards';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useSnackbar } from '../ui';

/** Returns a function that confirms a save with a haptic effect and the XP earned. */
export function useSaveFeedback(): (message: string, rewards: Rewards) => void {
    const { t } = useTranslation();
    const { haptics } = useDependencies();
    const { showSnackbar } = useSnackbar();

    return (message, { xp }) => {
        haptics.playEffect('success');
        showSnackbar({ message, badge: xp > 0 ? t('common.xpGain', { xp }) : undefined });
    };
}
