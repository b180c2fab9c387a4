import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { formatCoordinates } from '../../domain/coordinates';
import { getMapsAppUrl } from '../../domain/map/mapsAppUrl';
import type { Spot } from '../../domain/types';
import { useDependencies } from '../../providers/DependenciesProvider';
import { Dialog, Icon, type LabeledAction, PressableScale, Text, useSnackbar } from '../ui';
import { useStyles } from './styles';

export function LocationActions({ spot }: { spot: Spot }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clipboard, systemLinks } = useDependencies();
    const { showSnackbar } = useSnackbar();
    const [isConfirming, setIsConfirming] = useState(false);

    function copyCoordinates(): void {
        clipboard.copyText(formatCoordinates(spot)).then(
            () => showSnackbar({ variant: 'success', message: t('directions.copied') }),
            () => showSnackbar({ variant: 'error', message: t('directions.copyFailed') }),
        );
    }

    function openMapsApp(): void {
        setIsConfirming(false);
        systemLinks
            .openUrl(getMapsAppUrl(spot, Platform.OS))
            .catch(() =>
                showSnackbar({ variant: 'error', message: t('directions.mapsApp.missing') }),
            );
    }

    const actions: Required<LabeledAction>[] = [
        {
            icon: 'compass-outline',
            label: t('directions.compass.title'),
            onPress: () => navigation.navigate('Compass', { spotId: spot.id }),
        },
        {
            icon: 'directions',
            label: t('directions.mapsApp.action'),
            onPress: () => setIsConfirming(true),
        },
        { icon: 'content-copy', label: t('directions.copy'), onPress: copyCoordinates },
    ];

    return (
        <View style={styles.actions}>
            {actions.map(({ icon, label, onPress }) => (
                <PressableScale
                    key={icon}
                    aria-label={label}
                    onPress={onPress}
                    style={styles.action}
                >
                    <Icon name={icon} size={22} color="link" />
                    <Text variant="caption" color="link" align="center" maxFontSizeMultiplier={1.4}>
                        {label}
                    </Text>
                </PressableScale>
            ))}
            <Dialog
                visible={isConfirming}
                title={t('directions.mapsApp.title')}
                message={t('directions.mapsApp.message')}
                confirmLabel={t('directions.mapsApp.confirm')}
                onConfirm={openMapsApp}
                onClose={() => setIsConfirming(false)}
            />
        </View>
    );
}
