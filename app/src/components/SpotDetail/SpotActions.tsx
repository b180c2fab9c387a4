import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppTheme } from '../../theme';
import { Button, IconButton, useBottomInset } from '../ui';
import { useStyles } from './styles';

/** On a narrower screen the icon would make the French and Italian labels wrap. */
const MIN_ICON_SCREEN_WIDTH = 360;

interface SpotActionsProps {
    spotId: string;
    onLogVisit: () => void;
}

export function SpotActions({ spotId, onLogVisit }: SpotActionsProps): ReactElement {
    const styles = useStyles();
    const { spacing } = useAppTheme();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const { width } = useSafeAreaFrame();

    return (
        <View style={[styles.actions, { paddingBottom: bottomInset + spacing.md }]}>
            <Button
                icon={width >= MIN_ICON_SCREEN_WIDTH ? 'plus' : undefined}
                label={t('visitEdit.newTitle')}
                onPress={onLogVisit}
                style={styles.fill}
            />
            <IconButton
                variant="tonal"
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('SpotEdit', { spotId })}
            />
            <IconButton
                variant="tonal"
                icon="share-variant-outline"
                label={t('common.share')}
                onPress={() => navigation.navigate('ShareSpot', { spotId })}
            />
        </View>
    );
}
