import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Spot } from '../../domain/types';
import { durations, useAppTheme } from '../../theme';
import { useToggleFavourite } from '../SpotList/useToggleFavourite';
import { ActivityLabel, IconButton, Text } from '../ui';
import { useStyles } from './styles';

const FADE_TIMING = { duration: durations.fade };

interface CollapsingHeaderProps {
    spot: Spot;
    isCollapsed: boolean;
}

/** Two buttons over the carousel, which gain a background and a title once it has scrolled away. */
export function CollapsingHeader({ spot, isCollapsed }: CollapsingHeaderProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useAppTheme();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const toggleFavourite = useToggleFavourite();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isCollapsed ? 1 : 0, FADE_TIMING),
    }));
    const buttonVariant = isCollapsed ? 'surface' : 'inverse';

    return (
        <View
            style={[
                styles.header,
                !isCollapsed && styles.passThrough,
                { paddingTop: insets.top + spacing.sm },
            ]}
        >
            {isFocused && !isCollapsed && <StatusBar style="light" />}
            <Animated.View style={[styles.headerBackground, fadeStyle]} />
            <IconButton
                icon="arrow-left"
                label={t('common.back')}
                variant={buttonVariant}
                floating={!isCollapsed}
                onPress={navigation.goBack}
            />
            <Animated.View aria-hidden style={[styles.headerTitle, fadeStyle]}>
                {isCollapsed && (
                    <>
                        <Text variant="title" numberOfLines={1}>
                            {spot.name}
                        </Text>
                        <ActivityLabel activityId={spot.activityId} />
                    </>
                )}
            </Animated.View>
            <IconButton
                icon={spot.favourite ? 'heart' : 'heart-outline'}
                label={t(spot.favourite ? 'common.removeFavourite' : 'common.addFavourite')}
                variant={spot.favourite ? 'accent' : buttonVariant}
                floating={!isCollapsed}
                onPress={() => toggleFavourite(spot)}
            />
        </View>
    );
}
