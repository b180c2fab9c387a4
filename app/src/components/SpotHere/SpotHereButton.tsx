import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant, type StyleProps } from '../ui';
import { SpotHereDialog } from './SpotHereDialog';
import { useSpotCreation } from './useSpotCreation';

interface SpotHereButtonProps extends StyleProps {
    variant: ButtonVariant;
}

export function SpotHereButton({ variant, style }: SpotHereButtonProps): ReactElement {
    const { t } = useTranslation();
    const creation = useSpotCreation();
    return (
        <>
            <Button
                variant={variant}
                icon="map-marker-plus"
                label={t('common.spotHere')}
                loading={creation.status === 'locating'}
                onPress={creation.createSpotHere}
                style={style}
            />
            <SpotHereDialog creation={creation} />
        </>
    );
}
