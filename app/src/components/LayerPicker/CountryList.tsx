import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatters } from '../../locales/useFormatters';
import { ListItem, PremiumBadge, Text } from '../ui';
import type { LayerOption } from './layerOption';
import { useStyles } from './styles';

export function CountryList({ options }: { options: readonly LayerOption[] }): ReactElement {
    const styles = useStyles();
    const collator = new Intl.Collator(useFormatters().locale);
    const sortedOptions = [...options].sort((first, second) =>
        collator.compare(first.title, second.title),
    );

    return (
        <ScrollView style={styles.countryList}>
            {sortedOptions.map(({ layer, title, isSelected, isLocked, onPress }) => (
                <ListItem
                    key={layer.id}
                    title={title}
                    subtitle={layer.name}
                    leading={
                        <View aria-hidden style={styles.countryCode}>
                            <Text
                                variant="label"
                                color="onSecondaryContainer"
                                allowFontScaling={false}
                            >
                                {layer.country}
                            </Text>
                        </View>
                    }
                    selected={isLocked ? undefined : isSelected}
                    trailing={isLocked && <PremiumBadge />}
                    onPress={onPress}
                />
            ))}
        </ScrollView>
    );
}
