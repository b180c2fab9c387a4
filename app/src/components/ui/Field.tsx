import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Field.styles';
import { Icon } from './Icon';
import { Text } from './Text';
import type { StyleProps } from './types';
import { useAnnouncement } from './useAnnouncement';

interface FieldLabelProps extends StyleProps {
    label: string;
    /** Shown opposite the label, such as a character count. */
    hint?: string;
}

export function FieldLabel({ label, hint, style }: FieldLabelProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.labelRow, style]}>
            <Text variant="label" style={styles.text}>
                {label}
            </Text>
            {hint ? (
                <Text variant="caption" color="textSecondary">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

interface FieldErrorProps extends StyleProps {
    message?: string | null;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
    const styles = useStyles();
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <View accessible role="alert" style={[styles.errorRow, style]}>
            <Icon name="alert-circle-outline" size={16} color="error" style={styles.errorIcon} />
            <Text variant="caption" color="error" style={styles.text}>
                {message}
            </Text>
        </View>
    );
}
