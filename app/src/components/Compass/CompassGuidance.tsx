import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateGuidance, getClockDirection } from '../../domain/map/compass';
import type { Coordinates } from '../../domain/types';
import { useFormatters } from '../../locales/useFormatters';
import type { PositionFix } from '../../ports/LocationService';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useSensor } from '../MapCanvas/useSensor';
import { Banner, Footnote, StatCard, Text } from '../ui';
import { CompassDial } from './CompassDial';
import { useStyles } from './styles';

interface CompassGuidanceProps {
    fix: PositionFix;
    isStale: boolean;
    target: Coordinates;
}

/** Returns whole degrees clockwise from north, or `null` while the compass has reported nothing. */
function useHeading(): number | null {
    const { location } = useDependencies();
    const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
    useSensor(() => location.watchHeading((degrees) => setHeadingDegrees(Math.round(degrees))));
    return headingDegrees;
}

/** Plays once, since a drifting fix crosses the arrival radius repeatedly. */
function useArrivalHaptic(hasArrived: boolean): void {
    const { haptics } = useDependencies();
    const hasPlayedRef = useRef(false);
    useEffect(() => {
        if (hasArrived && !hasPlayedRef.current) {
            hasPlayedRef.current = true;
            haptics.playEffect('success');
        }
    }, [hasArrived, haptics]);
}

export function CompassGuidance({ fix, isStale, target }: CompassGuidanceProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDistance } = useFormatters();
    const headingDegrees = useHeading();
    const { distanceM, bearingDegrees, compassPoint, proximity } = calculateGuidance(fix, target);
    const hasArrived = proximity === 'arrived' && !isStale;
    const bearing = `${bearingDegrees}° ${t(`directions.compass.points.${compassPoint}`)}`;
    useArrivalHaptic(hasArrived);

    function describeDial(): string {
        if (hasArrived) {
            return t('directions.compass.arrived');
        }
        return headingDegrees === null
            ? bearing
            : t('directions.compass.clockDirection', {
                  hour: getClockDirection(bearingDegrees, headingDegrees),
              });
    }

    return (
        <>
            {isStale && <Banner icon="history" message={t('directions.compass.stalePosition')} />}
            {!isStale && proximity === 'uncertain' && (
                <Banner message={t('directions.compass.weakSignal')} />
            )}
            <View style={styles.instrument}>
                <CompassDial
                    label={describeDial()}
                    headingDegrees={headingDegrees ?? 0}
                    bearingDegrees={bearingDegrees}
                    hasArrived={hasArrived}
                />
                <View accessible>
                    <Text variant="display" align="center" style={!hasArrived && styles.distance}>
                        {hasArrived ? t('directions.compass.arrived') : formatDistance(distanceM)}
                    </Text>
                    <Text color="textSecondary" align="center">
                        {hasArrived
                            ? t('common.distanceAway', { distance: formatDistance(distanceM) })
                            : t('directions.compass.straightLine')}
                    </Text>
                </View>
            </View>
            <StatCard
                stats={[
                    { label: t('directions.compass.bearing'), value: bearing },
                    {
                        label: t('directions.compass.accuracy'),
                        value:
                            fix.accuracyM === null
                                ? '–'
                                : `±\u00a0${formatDistance(fix.accuracyM)}`,
                    },
                ]}
            />
            {headingDegrees === null ? (
                <Banner
                    variant="info"
                    icon="compass-off-outline"
                    message={t('directions.compass.noHeading')}
                />
            ) : (
                <Footnote text={t('directions.compass.hint')} />
            )}
        </>
    );
}
