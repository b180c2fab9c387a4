import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import {
    calculateSunAltitude,
    getSunUpRange,
    type SunDay,
    type TimeRange,
} from '../../domain/sunTimes';
import type { Coordinates } from '../../domain/types';
import { useAppTheme } from '../../theme';

const WIDTH = 326;
const HEIGHT = 76;
/** Leaves room for the sun's halo at the ends and the extremes of the curve. */
const PADDING = 11;
const SEGMENT_COUNT = 32;
const TWILIGHT_MARGIN_MS = 75 * 60_000;

interface SunPathProps {
    position: Coordinates;
    day: SunDay;
    now: number;
}

/** Returns the daylight with some twilight on each side, or the whole day without a sunrise. */
function getPlottedRange({ start, end, daylight }: SunDay): TimeRange {
    if (typeof daylight === 'string') {
        return { start, end };
    }
    return {
        start: Math.max(start, daylight.start - TWILIGHT_MARGIN_MS),
        end: Math.min(end, daylight.end + TWILIGHT_MARGIN_MS),
    };
}

/** Plots the sun's altitude over the day, with the horizon, the golden hours and the sun itself. */
export function SunPath({ position, day, now }: SunPathProps): ReactElement {
    const { colors, medalColors } = useAppTheme();
    const [, gold] = medalColors.gold.gradient;
    const plotted = getPlottedRange(day);
    const maxAltitude = Math.max(0, calculateSunAltitude(position, (day.start + day.end) / 2));
    const minAltitude = Math.min(-1, calculateSunAltitude(position, plotted.start));

    function getX(instant: number): number {
        return (
            PADDING +
            ((instant - plotted.start) / (plotted.end - plotted.start)) * (WIDTH - 2 * PADDING)
        );
    }

    function getY(altitude: number): number {
        return (
            PADDING +
            ((maxAltitude - altitude) / (maxAltitude - minAltitude)) * (HEIGHT - 2 * PADDING)
        );
    }

    function tracePath({ start, end }: TimeRange): string {
        const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
            const instant = start + ((end - start) * index) / SEGMENT_COUNT;
            return `${getX(instant)} ${getY(calculateSunAltitude(position, instant))}`;
        });
        return `M${points.join('L')}`;
    }

    const horizonY = getY(0);
    const sunUp = getSunUpRange(day);
    const altitude = calculateSunAltitude(position, now);
    const sun = { cx: getX(now), cy: getY(altitude), fill: altitude >= 0 ? gold : colors.outline };

    return (
        <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill="none">
                <Path
                    d={tracePath(plotted)}
                    stroke={colors.divider}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
                {sunUp && (
                    <Path
                        d={`${tracePath(sunUp)}V${horizonY}H${getX(sunUp.start)}Z`}
                        fill={colors.secondaryContainer}
                    />
                )}
                <Line
                    x1={0}
                    x2={WIDTH}
                    y1={horizonY}
                    y2={horizonY}
                    stroke={colors.outline}
                    strokeDasharray="1 4"
                    strokeLinecap="round"
                />
                {sunUp && <Path d={tracePath(sunUp)} stroke={colors.secondary} strokeWidth={2} />}
                {day.goldenHours.map((range) => (
                    <Path
                        key={range.start}
                        d={tracePath(range)}
                        stroke={gold}
                        strokeWidth={5}
                        strokeLinecap="round"
                    />
                ))}
                {now >= plotted.start && now <= plotted.end && (
                    <>
                        <Circle {...sun} r={PADDING} opacity={0.25} />
                        <Circle {...sun} r={6} stroke={colors.surface} strokeWidth={2} />
                    </>
                )}
            </Svg>
        </View>
    );
}
