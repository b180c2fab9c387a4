import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppTheme } from '../../theme';
import { Button, Dialog } from '../ui';
import type { SpotCreation } from './useSpotCreation';

/** A fix that arrives within this delay opens the form without a dialog. */
const DIALOG_DELAY_MS = 400;

interface SpotHereDialogProps {
    creation: SpotCreation;
}

/** Returns true once `isActive` has been true for `DIALOG_DELAY_MS`. */
function useDelayedFlag(isActive: boolean): boolean {
    const [hasElapsed, setHasElapsed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setHasElapsed(isActive), isActive ? DIALOG_DELAY_MS : 0);
        return () => clearTimeout(timer);
    }, [isActive]);
    return isActive && hasElapsed;
}

function RecoveryActions({ creation }: SpotHereDialogProps): ReactElement {
    const { t } = useTranslation();
    const { systemLinks } = useDependencies();
    return (
        <>
            {creation.createSpotAtMapCenter ? (
                <Button
                    icon="map-marker-outline"
                    label={t('spotEdit.here.useMapCentre')}
                    onPress={creation.createSpotAtMapCenter}
                />
            ) : (
                <Button
                    icon="map-marker-outline"
                    label={t('spotEdit.here.setManually')}
                    onPress={creation.createSpotByTyping}
                />
            )}
            {creation.status === 'denied' ? (
                <Button
                    variant="tonal"
                    icon="cog-outline"
                    label={t('common.openSettings')}
                    onPress={() => {
                        creation.cancelLocating();
                        void systemLinks.openSettings();
                    }}
                />
            ) : (
                <Button
                    variant="tonal"
                    icon="refresh"
                    label={t('common.retry')}
                    onPress={creation.createSpotHere}
                />
            )}
        </>
    );
}

export function SpotHereDialog({ creation }: SpotHereDialogProps): ReactElement {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const hasDelayElapsed = useDelayedFlag(creation.status !== 'idle');
    const status = creation.status === 'idle' ? 'locating' : creation.status;
    const hasFailed = status !== 'locating';

    return (
        <Dialog
            visible={hasFailed || hasDelayElapsed}
            onClose={creation.cancelLocating}
            title={t(`spotEdit.here.${status}.title`)}
            message={t(`spotEdit.here.${status}.message`)}
            cancelLabel={t('common.cancel')}
        >
            {hasFailed ? (
                <RecoveryActions creation={creation} />
            ) : (
                <ActivityIndicator aria-hidden size="large" color={theme.colors.link} />
            )}
        </Dialog>
    );
}
