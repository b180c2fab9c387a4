import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { useStyles } from './LoadingState.styles';
import { Text } from './Text';
import type { StyleProps } from './types';

export function LoadingState({ label, style }: StyleProps & { label?: string }): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label ?? t('common.loading')}
            style={[styles.container, style]}
        >
            <ActivityIndicator aria-hidden size="large" color={theme.colors.secondary} />
            {label ? (
                <Text color="textSecondary" align="center">
                    {label}
                </Text>
            ) : null}
        </View>
    );
}
