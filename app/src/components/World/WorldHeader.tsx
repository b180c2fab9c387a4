import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DaylightPhase } from '../../domain/world/daylight';
import { Badge, PressableScale, Text, type IconName } from '../ui';
import { useStyles } from './styles';

const PHASE_ICONS: Record<DaylightPhase, IconName> = {
    dawn: 'weather-sunset-up',
    day: 'white-balance-sunny',
    golden: 'weather-sunset',
    night: 'weather-night',
};

interface WorldHeaderProps extends PropsWithChildren {
    spotCount: number;
    phase: DaylightPhase;
    isSkyDark: boolean;
    onOpenSpotList: () => void;
}

export function WorldHeader({
    spotCount,
    phase,
    isSkyDark,
    onOpenSpotList,
    children,
}: WorldHeaderProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const caption = `${t('common.spotCount', { count: spotCount })} · ${t(`world.daylight.${phase}`)}`;

    return (
        <View style={[styles.header, { marginTop: insets.top }]}>
            {isFocused && <StatusBar style={isSkyDark ? 'light' : 'dark'} />}
            <View style={styles.titleRow}>
                <Text
                    role="heading"
                    variant="display"
                    style={isSkyDark ? styles.titleOnDarkSky : styles.titleOnLightSky}
                >
                    {t('world.title')}
                </Text>
                {children}
            </View>
            {spotCount > 0 && (
                <PressableScale
                    accessibilityHint={t('world.spotList')}
                    hitSlop={12}
                    onPress={onOpenSpotList}
                >
                    <Badge variant="surface" icon={PHASE_ICONS[phase]} label={caption} />
                </PressableScale>
            )}
        </View>
    );
}
