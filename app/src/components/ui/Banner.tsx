import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { useStyles } from './Banner.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { LabeledAction, StyleProps } from './types';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
    warning: { color: 'onWarningContainer', defaultIcon: 'alert-outline' },
    error: { color: 'onErrorContainer', defaultIcon: 'alert-circle-outline' },
    info: { color: 'onSecondaryContainer', defaultIcon: 'information-outline' },
} satisfies Record<string, { color: ColorName; defaultIcon: IconName }>;

interface BannerProps extends StyleProps {
    title?: string;
    message?: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    action?: LabeledAction;
}

export function Banner({
    title,
    message,
    icon,
    variant = 'warning',
    action,
    style,
}: BannerProps): ReactElement {
    const styles = useStyles();
    const { color, defaultIcon } = VARIANTS[variant];
    const isAlert = variant !== 'info';
    useAnnouncement(isAlert ? (title ?? message) : null);

    return (
        <View style={[styles.banner, styles[variant], style]}>
            <Icon name={icon ?? defaultIcon} size={22} color={color} />
            <View style={styles.content}>
                <View accessible role={isAlert ? 'alert' : 'status'} style={styles.texts}>
                    {title ? (
                        <Text variant="label" color={color}>
                            {title}
                        </Text>
                    ) : null}
                    {message ? (
                        <Text variant="caption" color={color}>
                            {message}
                        </Text>
                    ) : null}
                </View>
                {action && <TextLink {...action} color={color} underlined />}
            </View>
        </View>
    );
}
