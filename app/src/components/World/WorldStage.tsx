import { Image } from 'expo-image';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WORLD_TIERS, type WorldTier } from '../../domain/types';
import { getDominantPhase } from '../../domain/world/daylight';
import type { Viewport } from '../../scene/view';
import type { World } from '../../services/world.service';
import type { Atmosphere } from './useAtmosphere';
import type { WorldEngine } from './useWorldEngine';
import type { WorldControls } from './WorldCanvas';

const STILLS: Record<WorldTier, number> = {
    1: require('../../../assets/world/tier-1.webp'),
    2: require('../../../assets/world/tier-2.webp'),
    3: require('../../../assets/world/tier-3.webp'),
    4: require('../../../assets/world/tier-4.webp'),
    5: require('../../../assets/world/tier-5.webp'),
    6: require('../../../assets/world/tier-6.webp'),
};

interface WorldStageProps {
    controlsRef: Ref<WorldControls>;
    engine: WorldEngine;
    world: World;
    spotCount: number;
    atmosphere: Atmosphere;
    viewport: Viewport | null;
    onLandmarkPress: (spotId: string | null) => void;
}

/** The diorama, or a still of its tier if GL fails. A screen reader gets it as one summary. */
export function WorldStage({
    controlsRef,
    engine,
    world,
    spotCount,
    atmosphere,
    viewport,
    onLandmarkPress,
}: WorldStageProps): ReactElement {
    const { t } = useTranslation();
    const {
        slots,
        tierProgress: { tier },
    } = world;
    const state = useMemo(() => ({ tier, slots, ...atmosphere }), [tier, slots, atmosphere]);
    const summary = t('world.summary', {
        name: t(`world.tierNames.${tier}`),
        tier,
        tierCount: WORLD_TIERS.length,
        spotCount: t('common.spotCount', { count: spotCount }),
        season: t(`world.seasons.${atmosphere.season}`),
        daylight: t(`world.daylight.${getDominantPhase(atmosphere.daylight)}`),
    });

    return (
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
            {engine.status === 'failed' && (
                <Image
                    source={STILLS[tier]}
                    accessibilityLabel=""
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            )}
            {engine.status === 'ready' && viewport && (
                <engine.WorldCanvas
                    ref={controlsRef}
                    surface={engine.surface}
                    state={state}
                    viewport={viewport}
                    onLandmarkPress={onLandmarkPress}
                    onError={engine.reportFailure}
                />
            )}
        </View>
    );
}
