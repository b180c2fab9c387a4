import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaylightPhase } from '../../domain/world/daylight';
import { Badge, PressableScale, type IconName } from '../ui';

const PHASE_ICONS: Record<DaylightPhase, IconName> = {
    dawn: 'weather-sunset-up',
    day: 'white-balance-sunny',
    golden: 'weather-sunset',
    night: 'weather-night',
};

interface SpotCountBadgeProps {
    spotCount: number;
    phase: DaylightPhase;
    onPress: () => void;
}

export function SpotCountBadge({ spotCount, phase, onPress }: SpotCountBadgeProps): ReactElement {
    const { t } = useTranslation();
    const label = `${t('common.spotCount', { count: spotCount })} · ${t(`world.daylight.${phase}`)}`;
    return (
        <PressableScale accessibilityHint={t('world.spotList')} hitSlop={12} onPress={onPress}>
            <Badge variant="surface" icon={PHASE_ICONS[phase]} label={label} />
        </PressableScale>
    );
}
