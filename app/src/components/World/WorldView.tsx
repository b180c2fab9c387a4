import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getDominantPhase, isSkyDark } from '../../domain/world/daylight';
import { useDependencies } from '../../providers/DependenciesProvider';
import type { World } from '../../services/world.service';
import { useAppSelector } from '../../store/hooks';
import { selectSpotCount } from '../../store/spots.slice';
import { useAppTheme } from '../../theme';
import { SpotHereDialog } from '../SpotHere/SpotHereDialog';
import { useSpotCreation } from '../SpotHere/useSpotCreation';
import { Banner, useBottomInset } from '../ui';
import { FirstSpotCard } from './FirstSpotCard';
import { SpotCountBadge } from './SpotCountBadge';
import { useStyles } from './styles';
import { TierCard } from './TierCard';
import type { Atmosphere } from './useAtmosphere';
import { useViewport } from './useViewport';
import { useWorldEngine } from './useWorldEngine';
import { WorldActions } from './WorldActions';
import type { WorldControls } from './WorldCanvas';
import { WorldHeader } from './WorldHeader';
import { WorldSpotSheet } from './WorldSpotSheet';
import { WorldStage } from './WorldStage';

interface WorldViewProps {
    world: World;
    atmosphere: Atmosphere;
}

export function WorldView({ world, atmosphere }: WorldViewProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { haptics } = useDependencies();
    const paddingBottom = useBottomInset() + useAppTheme().spacing.md;
    const spotCount = useAppSelector(selectSpotCount);
    const engine = useWorldEngine();
    const creation = useSpotCreation();
    const { viewport, onScreenLayout, onFooterLayout } = useViewport();
    const controlsRef = useRef<WorldControls>(null);
    const [isSpotListOpen, setIsSpotListOpen] = useState(false);

    function openSpot(spotId: string): void {
        setIsSpotListOpen(false);
        navigation.navigate('SpotDetail', { spotId });
    }

    function openLandmark(spotId: string | null): void {
        if (spotId === null) {
            creation.createSpotHere();
        } else {
            haptics.playEffect('selection');
            openSpot(spotId);
        }
    }

    return (
        <View style={styles.screen} onLayout={onScreenLayout}>
            <WorldStage
                controlsRef={controlsRef}
                engine={engine}
                world={world}
                spotCount={spotCount}
                atmosphere={atmosphere}
                viewport={viewport}
                onLandmarkPress={openLandmark}
            />
            <WorldHeader
                isSkyDark={engine.status !== 'failed' && isSkyDark(atmosphere.daylight)}
                actions={
                    engine.status === 'ready' && (
                        <WorldActions controlsRef={controlsRef} canShare={spotCount > 0} />
                    )
                }
                badge={
                    spotCount > 0 && (
                        <SpotCountBadge
                            spotCount={spotCount}
                            phase={getDominantPhase(atmosphere.daylight)}
                            onPress={() => setIsSpotListOpen(true)}
                        />
                    )
                }
            />
            <ScrollView
                alwaysBounceVertical={false}
                style={styles.footer}
                contentContainerStyle={[styles.footerContent, { paddingBottom }]}
                onLayout={onFooterLayout}
            >
                {engine.status === 'failed' && (
                    <Banner
                        variant="info"
                        message={t('world.renderFailed')}
                        action={{ label: t('common.retry'), onPress: engine.retry }}
                    />
                )}
                {spotCount === 0 ? (
                    <FirstSpotCard
                        isLocating={creation.status === 'locating'}
                        onSpotHere={creation.createSpotHere}
                        onScanPhotos={() => navigation.navigate('PhotoDiscovery')}
                    />
                ) : (
                    <TierCard
                        progress={world.tierProgress}
                        onUnlock={() => navigation.navigate('Premium', { reason: 'world' })}
                    />
                )}
            </ScrollView>
            <WorldSpotSheet
                visible={isSpotListOpen}
                onClose={() => setIsSpotListOpen(false)}
                onSpotPress={openSpot}
            />
            <SpotHereDialog creation={creation} />
        </View>
    );
}
