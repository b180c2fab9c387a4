import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './SearchBar.styles';
import { MAX_BODY_FONT_SCALE } from './Text';
import type { StyleProps } from './types';

interface SearchBarProps extends StyleProps {
    value: string;
    onChangeText: (text: string) => void;
    /** Also the accessible name. */
    placeholder: string;
    variant?: 'surface' | 'muted';
    /** Rendered after the input. */
    children?: ReactNode;
}

export function SearchBar({
    value,
    onChangeText,
    placeholder,
    variant = 'surface',
    children,
    style,
}: SearchBarProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    return (
        <View style={[styles.bar, styles[variant], style]}>
            <Icon name="magnify" color="textSecondary" />
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                value={value}
                onChangeText={onChangeText}
                placeholder={placeholder}
                placeholderTextColor={theme.colors.textSecondary}
                cursorColor={theme.colors.link}
                maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('common.clearSearch')}
                    variant="plain"
                    color="textSecondary"
                    size="small"
                    onPress={() => onChangeText('')}
                />
            )}
            {children}
        </View>
    );
}
