import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocationPermission } from '../../ports/LocationService';
import type { PhotoPermission } from '../../ports/PhotoLibrary';
import { useDependencies } from '../../providers/DependenciesProvider';
import { selectIsAppActive } from '../../store/device.slice';
import { useAppSelector } from '../../store/hooks';
import { Button, Icon, InfoCard, Text } from '../ui';
import { useStyles } from './styles';

const ICONS = { photoLibrary: 'image-multiple', location: 'crosshairs-gps' } as const;

/**
 * Explains one optional permission, and requests it only when its button is pressed. Apple's
 * guidelines reserve the label "Allow" for the system prompt.
 */
export function PermissionCard({ portName }: { portName: keyof typeof ICONS }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { systemLinks, [portName]: port } = useDependencies();
    const isAppActive = useAppSelector(selectIsAppActive);
    const [permission, setPermission] = useState<LocationPermission | PhotoPermission>(
        'undetermined',
    );

    // The user can change the permission in the system settings while the app is inactive.
    useEffect(() => {
        if (isAppActive) {
            void port.getPermission().then(setPermission);
        }
    }, [port, isAppActive]);

    function renderStatus(): ReactElement {
        switch (permission) {
            case 'undetermined':
                return (
                    <Button
                        variant="tonal"
                        size="small"
                        label={t('onboarding.permissions.allow')}
                        aria-label={t(`onboarding.permissions.${portName}.allow`)}
                        onPress={() => void port.requestPermission().then(setPermission)}
                    />
                );
            case 'denied':
                return (
                    <Button
                        variant="tonal"
                        size="small"
                        label={t('common.openSettings')}
                        onPress={() => void systemLinks.openSettings()}
                    />
                );
            default:
                return (
                    <View style={styles.permissionStatus}>
                        <Icon name="check-circle" size={20} color="link" />
                        <Text variant="label" color="link">
                            {t(`onboarding.permissions.${permission}`)}
                        </Text>
                    </View>
                );
        }
    }

    return (
        <InfoCard
            icon={ICONS[portName]}
            title={t(`onboarding.permissions.${portName}.title`)}
            message={t(`onboarding.permissions.${portName}.message`)}
        >
            {renderStatus()}
        </InfoCard>
    );
}
