import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Footnote.styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { StyleProps } from './types';

interface FootnoteProps extends StyleProps {
    text: string;
    icon?: IconName;
}

export function Footnote({ text, icon, style }: FootnoteProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.footnote, style]}>
            {icon && <Icon name={icon} size={16} color="textSecondary" />}
            <Text
                variant="caption"
                color="textSecondary"
                align={icon ? 'left' : 'center'}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}
