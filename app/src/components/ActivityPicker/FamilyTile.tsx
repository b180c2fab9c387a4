import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Family } from '../../domain/catalog';
import { useAppTheme } from '../../theme';
import { FamilyCover, Icon, PressableScale, Text, useSelectionHandler } from '../ui';
import { useStyles } from './styles';

/** On a shorter screen the covers shrink, to keep the activities in view. */
const MIN_FULL_COVER_SCREEN_HEIGHT = 780;
/** On a narrower screen the name needs the icon's space. */
const MIN_ICON_SCREEN_WIDTH = 375;

interface FamilyTileProps {
    family: Family;
    selected: boolean;
    onPress: () => void;
}

export function FamilyTile({ family, selected, onPress }: FamilyTileProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const { width, height } = useSafeAreaFrame();
    const handlePress = useSelectionHandler(onPress);

    return (
        <PressableScale
            role="radio"
            aria-label={t(family.nameKey)}
            aria-checked={selected}
            onPress={() => handlePress()}
            style={[styles.tile, selected && styles.selectedTile]}
        >
            <FamilyCover
                familyId={family.id}
                style={height < MIN_FULL_COVER_SCREEN_HEIGHT ? styles.compactCover : styles.cover}
            />
            <View style={styles.tileLabel}>
                {width >= MIN_ICON_SCREEN_WIDTH && (
                    <Icon name={family.icon} size={16} tint={theme.familyColors[family.id]} />
                )}
                <Text
                    variant="label"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.tileName}
                >
                    {t(family.nameKey)}
                </Text>
            </View>
            {selected && (
                <View style={styles.selection}>
                    <View style={styles.check}>
                        <Icon name="check" size={16} color="link" />
                    </View>
                </View>
            )}
        </PressableScale>
    );
}
