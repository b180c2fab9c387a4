import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { useStyles } from './Rating.styles';
import type { StyleProps } from './types';
import { useSelectionHandler } from './useSelectionHandler';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ filled, size }: { filled: boolean; size: number }): ReactElement {
    return (
        <Icon
            name={filled ? 'star' : 'star-outline'}
            size={size}
            color={filled ? 'secondary' : 'outline'}
        />
    );
}

interface RatingProps extends StyleProps {
    value: number | null;
    size?: number;
}

export function Rating({ value, size = 18, style }: RatingProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const label = value === null ? t('common.notRated') : t('common.starCount', { count: value });
    return (
        <View accessible role="img" aria-label={label} style={[styles.row, style]}>
            {STAR_VALUES.map((starValue) => (
                <Star key={starValue} filled={starValue <= (value ?? 0)} size={size} />
            ))}
        </View>
    );
}

interface RatingInputProps extends StyleProps {
    value: number | null;
    /** Receives `null` when the selected star is pressed again. */
    onChange: (value: number | null) => void;
}

export function RatingInput({ value, onChange, style }: RatingInputProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const handleChange = useSelectionHandler(onChange);
    return (
        <View
            role="radiogroup"
            aria-label={t('common.rating')}
            style={[styles.row, styles.input, style]}
        >
            {STAR_VALUES.map((starValue) => (
                <PressableScale
                    key={starValue}
                    role="radio"
                    aria-label={t('common.starCount', { count: starValue })}
                    aria-checked={starValue === value}
                    hitSlop={{ top: 9, bottom: 9 }}
                    onPress={() => handleChange(starValue === value ? null : starValue)}
                    style={styles.starButton}
                >
                    <Star filled={starValue <= (value ?? 0)} size={30} />
                </PressableScale>
            ))}
        </View>
    );
}
