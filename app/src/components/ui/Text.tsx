import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, useAppTheme } from '../../theme';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
}

/** Like the system text styles, large variants scale less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1.25,
    headline: 1.4,
    title: 1.6,
};
export const MAX_BODY_FONT_SCALE = 2;

export function Text({
    variant = 'body',
    color = 'onSurface',
    align,
    style,
    ...textProps
}: TextProps): ReactElement {
    const theme = useAppTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
            style={[
                theme.typography[variant],
                { color: theme.colors[color], textAlign: align },
                style,
            ]}
            {...textProps}
        />
    );
}
