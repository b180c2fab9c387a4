import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useStyles } from './Tabs.styles';
import { Text } from './Text';
import type { StyleProps } from './types';
import { useSelectionHandler } from './useSelectionHandler';

interface TabsProps<Key extends string> extends StyleProps {
    tabs: readonly { key: Key; label: string }[];
    selectedKey: Key;
    onSelect: (key: Key) => void;
}

export function Tabs<Key extends string>({
    tabs,
    selectedKey,
    onSelect,
    style,
}: TabsProps<Key>): ReactElement {
    const styles = useStyles();
    const handleSelect = useSelectionHandler(onSelect);
    return (
        <View role="tablist" style={[styles.row, style]}>
            {tabs.map(({ key, label }) => {
                const isSelected = key === selectedKey;
                return (
                    <Pressable
                        key={key}
                        role="tab"
                        aria-selected={isSelected}
                        hitSlop={{ top: 2, bottom: 2 }}
                        onPress={() => handleSelect(key)}
                        style={({ pressed }) => [
                            styles.tab,
                            isSelected && styles.selectedTab,
                            pressed && styles.pressedTab,
                        ]}
                    >
                        <Text
                            variant="label"
                            color={isSelected ? 'onSurface' : 'textSecondary'}
                            align="center"
                        >
                            {label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
