import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { TrophyTier } from '../../domain/progress/trophies';
import { useAppTheme } from '../../theme';
import { Icon, type IconName } from '../ui';
import { MEDAL_PATHS } from './medalShapes';
import { useStyles } from './styles';

/** The dotted ring is drawn only at sizes where its dots are distinguishable. */
const MIN_DETAILED_SIZE = 120;

interface MedalProps {
    tier: TrophyTier;
    icon: IconName;
    size: number;
    isLocked?: boolean;
}

function UnlockedFace({ tier, size }: Pick<MedalProps, 'tier' | 'size'>): ReactElement {
    const { medalColors, colors } = useAppTheme();
    const {
        gradient: [lightColor, darkColor],
        icon: iconColor,
    } = medalColors[tier];
    const gradientId = useId();
    const fill = `url(#${gradientId})`;
    return (
        <>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={22}
                    y1={8}
                    x2={72}
                    y2={92}
                >
                    <Stop offset={0} stopColor={lightColor} />
                    <Stop offset={1} stopColor={darkColor} />
                </LinearGradient>
            </Defs>
            <Path
                d={MEDAL_PATHS[tier]}
                fill={fill}
                stroke={fill}
                strokeWidth={6}
                strokeLinejoin="round"
            />
            <Path d="M27.4 72.6A32 32 0 0 1 72.6 27.4Z" fill={colors.onImage} fillOpacity={0.18} />
            <Circle
                cx={50}
                cy={50}
                r={32}
                fill="none"
                stroke={iconColor}
                strokeOpacity={0.35}
                strokeWidth={1.5}
            />
            {size >= MIN_DETAILED_SIZE && (
                <Circle
                    cx={50}
                    cy={50}
                    r={28.5}
                    fill="none"
                    stroke={iconColor}
                    strokeOpacity={0.45}
                    strokeWidth={0.9}
                    strokeLinecap="round"
                    strokeDasharray="0.01 2.975"
                />
            )}
        </>
    );
}

function LockedFace({ tier }: Pick<MedalProps, 'tier'>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <>
            <Path
                d={MEDAL_PATHS[tier]}
                fill={colors.divider}
                stroke={colors.divider}
                strokeWidth={6}
                strokeLinejoin="round"
            />
            <Circle cx={50} cy={50} r={32} fill={colors.surfaceVariant} />
        </>
    );
}

export function Medal({ tier, icon, size, isLocked = false }: MedalProps): ReactElement {
    const styles = useStyles();
    const { colors, medalColors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
            <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
                {isLocked ? <LockedFace tier={tier} /> : <UnlockedFace tier={tier} size={size} />}
            </Svg>
            <Icon
                name={icon}
                size={Math.round(size * 0.38)}
                tint={isLocked ? colors.outline : medalColors[tier].icon}
            />
            {isLocked && (
                <View style={[styles.lock, { width: size / 3, height: size / 3 }]}>
                    <Icon name="lock" size={Math.round(size / 6)} color="surface" />
                </View>
            )}
        </View>
    );
}
