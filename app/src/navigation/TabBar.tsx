import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '../components/ui';
import { useStyles } from './TabBar.styles';

const TABS = {
    World: { icon: 'forest', labelKey: 'common.tabs.world' },
    Map: { icon: 'map', labelKey: 'common.tabs.map' },
    Spots: { icon: 'map-marker-multiple', labelKey: 'common.tabs.spots' },
    Memories: { icon: 'calendar-heart', labelKey: 'common.tabs.memories' },
    Profile: { icon: 'account', labelKey: 'common.tabs.profile' },
} as const satisfies Record<string, { icon: IconName; labelKey: string }>;

type TabName = keyof typeof TABS;

/** Five labels share one row. iOS shows them enlarged on a long press instead. */
const MAX_FONT_SCALE = 1.2;

interface TabBarItemProps {
    name: TabName;
    selected: boolean;
    badge: string | number | undefined;
    onPress: () => void;
}

function TabBarItem({ name, selected, badge, onPress }: TabBarItemProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const label = t(TABS[name].labelKey);
    const color = selected ? 'inversePrimary' : 'onInverseSurface';

    return (
        <PressableScale
            role="tab"
            aria-selected={selected}
            aria-label={badge ? t('common.tabs.labelWithBadge', { label, badge }) : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={styles.item}
        >
            {selected && <View style={styles.indicator} />}
            <Icon name={TABS[name].icon} size={26} color={color} />
            <Text
                variant={selected ? 'label' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </Text>
            {badge ? (
                <View style={styles.badge}>
                    <Text
                        variant="labelSmall"
                        color="onHighlight"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {badge}
                    </Text>
                </View>
            ) : null}
        </PressableScale>
    );
}

export function TabBar({
    state,
    descriptors,
    navigation,
    insets,
}: BottomTabBarProps): ReactElement {
    const styles = useStyles();

    function selectTab(index: number): void {
        const route = state.routes[index];
        const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
        });
        if (index !== state.index && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => (
                <TabBarItem
                    key={route.key}
                    name={route.name as TabName}
                    selected={index === state.index}
                    badge={descriptors[route.key].options.tabBarBadge}
                    onPress={() => selectTab(index)}
                />
            ))}
        </View>
    );
}
