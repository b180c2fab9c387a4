import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useStyles } from './TextLink.styles';
import type { LabeledAction, StyleProps } from './types';

interface TextLinkProps extends LabeledAction, StyleProps {
    color?: ColorName;
    underlined?: boolean;
    'aria-label'?: string;
}

/** An inline action without padding. Its hit slop extends the touch target to 48 dp. */
export function TextLink({
    label,
    icon,
    onPress,
    color = 'link',
    underlined = false,
    'aria-label': accessibleName = label,
    style,
}: TextLinkProps): ReactElement {
    const styles = useStyles();
    return (
        <PressableScale
            aria-label={accessibleName}
            hitSlop={15}
            onPress={() => onPress()}
            style={[styles.link, style]}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text
                variant="label"
                color={color}
                style={[styles.label, underlined && styles.underlined]}
            >
                {label}
            </Text>
        </PressableScale>
    );
}
