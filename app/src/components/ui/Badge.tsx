import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { useStyles } from './Badge.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { StyleProps } from './types';

const CONTENT_COLORS = {
    tonal: 'onSecondaryContainer',
    highlight: 'onHighlight',
    overlay: 'onImage',
    surface: 'onSurface',
    warning: 'onWarningContainer',
} satisfies Record<string, ColorName>;

interface BadgeProps extends StyleProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof CONTENT_COLORS;
}

export function Badge({ label, icon, variant = 'tonal', style }: BadgeProps): ReactElement {
    const styles = useStyles();
    const color = CONTENT_COLORS[variant];
    return (
        <View style={[styles.badge, styles[variant], style]}>
            {icon && <Icon name={icon} size={14} color={color} />}
            <Text variant="labelSmall" color={color} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

export function PremiumBadge({ style }: StyleProps): ReactElement {
    const { t } = useTranslation();
    return <Badge variant="highlight" icon="crown" label={t('common.premium')} style={style} />;
}
