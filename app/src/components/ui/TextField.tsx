import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAppTheme } from '../../theme';
import { FieldError, FieldLabel } from './Field';
import { MAX_BODY_FONT_SCALE } from './Text';
import { useStyles } from './TextField.styles';
import type { StyleProps } from './types';

interface TextFieldProps extends Omit<TextInputProps, 'style'>, StyleProps {
    label: string;
    hint?: string;
    error?: string | null;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    hint,
    error,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={[styles.field, style]}>
            <FieldLabel label={label} hint={hint} />
            <TextInput
                aria-label={label}
                accessibilityHint={error ?? undefined}
                maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
                placeholderTextColor={theme.colors.textSecondary}
                cursorColor={theme.colors.link}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multiline,
                    (isFocused || Boolean(error)) && styles.emphasized,
                    Boolean(error) && styles.invalid,
                ]}
                {...inputProps}
            />
            <FieldError message={error} />
        </View>
    );
}
