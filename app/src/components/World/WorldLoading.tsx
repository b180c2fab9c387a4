import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { isSkyDark } from '../../domain/world/daylight';
import { useStyles } from './styles';
import type { Atmosphere } from './useAtmosphere';
import { WorldHeader, getSkyTextColor } from './WorldHeader';

export function WorldLoading({ atmosphere }: { atmosphere: Atmosphere }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const isDark = isSkyDark(atmosphere.daylight);
    return (
        <>
            <WorldHeader isSkyDark={isDark} />
            <ActivityIndicator
                size="large"
                accessible
                // `ActivityIndicator` does not map `aria-label` to a native prop.
                accessibilityLabel={t('common.loading')}
                color={getSkyTextColor(isDark)}
                style={styles.layer}
            />
        </>
    );
}
