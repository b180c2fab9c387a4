import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useSnackbar } from '../ui';
import type { WorldControls } from './WorldCanvas';

interface WorldActionsProps {
    controlsRef: RefObject<WorldControls | null>;
    canShare: boolean;
}

export function WorldActions({ controlsRef, canShare }: WorldActionsProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showSnackbar } = useSnackbar();
    const [isCapturing, setIsCapturing] = useState(false);

    async function shareWorld(): Promise<void> {
        if (!controlsRef.current) {
            return;
        }
        setIsCapturing(true);
        try {
            navigation.navigate('WorldShare', {
                imageUri: await controlsRef.current.captureShareImage(),
            });
        } catch {
            showSnackbar({ variant: 'error', message: t('world.shareFailed') });
        } finally {
            setIsCapturing(false);
        }
    }

    return (
        <>
            {canShare && (
                <IconButton
                    floating
                    variant="inverse"
                    icon="share-variant"
                    label={t('world.share')}
                    disabled={isCapturing}
                    onPress={shareWorld}
                />
            )}
            <IconButton
                floating
                variant="inverse"
                icon="image-filter-center-focus"
                label={t('world.resetView')}
                onPress={() => controlsRef.current?.resetView()}
            />
        </>
    );
}
