import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useStyles } from './ListRow.styles';
import { Text } from './Text';
import type { StyleProps } from './types';

export interface ListRowContent extends StyleProps {
    title: string;
    subtitle?: string;
    /** A caption above the title. */
    overline?: string;
    icon?: IconName;
    /** Replaces `icon`, usually with an `IconTile`, and makes the title bold. */
    leading?: ReactNode;
    destructive?: boolean;
    disabled?: boolean;
    'aria-label'?: string;
}

interface ListRowProps extends ListRowContent {
    role: 'button' | 'radio' | 'switch' | 'checkbox';
    checked?: boolean;
    onPress?: () => void;
    children: ReactNode;
}

/** The layout shared by `ListItem`, `SwitchItem` and `CheckboxItem`. */
export function ListRow({
    title,
    subtitle,
    overline,
    icon,
    leading,
    destructive = false,
    disabled = false,
    'aria-label': accessibleName,
    role,
    checked,
    onPress,
    children,
    style,
}: ListRowProps): ReactElement {
    const styles = useStyles();
    const rowStyle = [
        styles.row,
        Boolean(leading) && styles.rowWithLeading,
        disabled && styles.disabled,
        style,
    ];
    const content = (
        <>
            {leading ??
                (icon && <Icon name={icon} size={22} color={destructive ? 'error' : 'primary'} />)}
            <View style={styles.texts}>
                {overline ? (
                    <Text variant="caption" color="textSecondary">
                        {overline}
                    </Text>
                ) : null}
                <Text
                    variant={leading ? 'subtitle' : 'bodyMedium'}
                    color={destructive ? 'error' : 'onSurface'}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="textSecondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <View style={styles.trailing}>{children}</View>
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Pressable
            role={role}
            aria-label={accessibleName}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
        >
            {content}
        </Pressable>
    );
}
