import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lightTheme } from '../../theme';
import { Text } from '../ui';
import { useStyles } from './styles';

interface WorldHeaderProps {
    isSkyDark: boolean;
    actions?: ReactNode;
    badge?: ReactNode;
}

/** The sky does not follow the app's colour scheme. */
export function getSkyTextColor(isSkyDark: boolean): string {
    return isSkyDark ? lightTheme.colors.onImage : lightTheme.colors.onSurface;
}

export function WorldHeader({ isSkyDark, actions, badge }: WorldHeaderProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();

    return (
        <View style={[styles.header, { marginTop: insets.top }]}>
            {isFocused && <StatusBar style={isSkyDark ? 'light' : 'dark'} />}
            <View style={styles.titleRow}>
                <Text
                    role="heading"
                    variant="display"
                    style={[styles.title, { color: getSkyTextColor(isSkyDark) }]}
                >
                    {t('world.title')}
                </Text>
                {actions}
            </View>
            {badge}
        </View>
    );
}
