import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durations } from '../../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { useStyles } from './Snackbar.styles';
import { Text } from './Text';
import { TextLink } from './TextLink';
import type { LabeledAction } from './types';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
    success: 'check-circle',
    error: 'alert-circle-outline',
    info: 'information-outline',
} satisfies Record<string, IconName>;

export interface SnackbarOptions {
    message: string;
    variant?: keyof typeof DEFAULT_ICONS;
    icon?: IconName;
    badge?: string;
    action?: LabeledAction;
}

interface SnackbarProps extends SnackbarOptions {
    onDismiss: () => void;
}

export function Snackbar({
    message,
    variant = 'success',
    icon = DEFAULT_ICONS[variant],
    badge,
    action,
    onDismiss,
}: SnackbarProps): ReactElement {
    const styles = useStyles();
    useAnnouncement(badge ? `${message}, ${badge}` : message);

    return (
        <Animated.View
            role={variant === 'error' ? 'alert' : 'status'}
            entering={FadeInDown.duration(durations.enter)}
            style={[styles.snackbar, !action && styles.nonInteractive]}
        >
            <Icon
                name={icon}
                size={22}
                color={variant === 'success' ? 'inversePrimary' : 'onInverseSurface'}
            />
            <Text variant="label" color="onInverseSurface" style={styles.message}>
                {message}
            </Text>
            {badge ? <Badge variant="highlight" label={badge} /> : null}
            {action && (
                <TextLink
                    label={action.label}
                    color="inversePrimary"
                    onPress={() => {
                        onDismiss();
                        action.onPress();
                    }}
                    style={styles.action}
                />
            )}
        </Animated.View>
    );
}
