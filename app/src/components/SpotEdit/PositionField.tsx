import type { TFunction } from 'i18next';
import { type ReactElement, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, TextInput, View } from 'react-native';

import { getActivity } from '../../domain/catalog';
import { formatCoordinates } from '../../domain/coordinates';
import {
    createPositionInput,
    createSpotPosition,
    resolvePosition,
    type SpotFormValues,
    type SpotPosition,
} from '../../domain/spotForm';
import type { Coordinates } from '../../domain/types';
import { isAccuracyPoor } from '../../domain/validation';
import { useFormatters } from '../../locales/useFormatters';
import { useAppTheme } from '../../theme';
import { translateFormError } from '../JournalForm/formErrors';
import { PositionPicker } from '../PositionPicker/PositionPicker';
import { Banner, FieldError, IconTile, Text, TextLink } from '../ui';
import { MAX_BODY_FONT_SCALE } from '../ui/Text';
import { useStyles } from './styles';

interface CoordinatesInputProps {
    value: string;
    caption: string | null;
    error?: string;
    onChangeText: (text: string) => void;
    onBlur: () => void;
}

function CoordinatesInput({
    value,
    caption,
    error,
    onChangeText,
    onBlur,
}: CoordinatesInputProps): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const inputRef = useRef<TextInput>(null);
    const [isFocused, setIsFocused] = useState(false);

    // The pressable extends the input's touch target over its label and caption.
    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
            style={styles.positionTexts}
        >
            <Text variant="caption" color="textSecondary">
                {t('spotEdit.coordinates')}
            </Text>
            <TextInput
                ref={inputRef}
                aria-label={t('spotEdit.coordinates')}
                accessibilityHint={error}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
                returnKeyType="done"
                maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
                placeholder={t('spotEdit.coordinatesPlaceholder')}
                placeholderTextColor={theme.colors.textSecondary}
                cursorColor={theme.colors.link}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur();
                }}
                style={[
                    styles.positionInput,
                    value === '' && styles.emptyInput,
                    (isFocused || Boolean(error)) && styles.emphasizedInput,
                    Boolean(error) && styles.invalidInput,
                ]}
            />
            {caption ? (
                <Text variant="caption" color="textSecondary">
                    {caption}
                </Text>
            ) : null}
        </Pressable>
    );
}

function describeOrigin(t: TFunction, position: SpotPosition): string | null {
    switch (position.origin) {
        case 'saved':
            return null;
        case 'typed':
            return t('spotEdit.readAs', { coordinates: formatCoordinates(position) });
        default:
            return t(`spotEdit.origins.${position.origin}`);
    }
}

/** The coordinates row: a text input, the position's origin, the map picker and the warning. */
export function PositionField(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatDistance } = useFormatters();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const activityId = useWatch<SpotFormValues, 'activityId'>({ name: 'activityId' });
    const { field, fieldState } = useController<SpotFormValues, 'position'>({ name: 'position' });

    const result = resolvePosition(field.value);
    const position = 'errorCode' in result ? null : result;
    const accuracyM = position?.accuracyM ?? 0;
    const error = translateFormError(t, fieldState.error);

    function openPicker(): void {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    }

    function confirmPicker(coordinates: Coordinates): void {
        // An unmoved pin keeps its accuracy and origin.
        if (coordinates.lat !== position?.lat || coordinates.lon !== position.lon) {
            field.onChange(createPositionInput(createSpotPosition(coordinates, 'map')));
        }
        setIsPickerOpen(false);
    }

    return (
        <>
            <View style={styles.positionRow}>
                <IconTile icon="crosshairs-gps" />
                <View style={styles.positionContent}>
                    <CoordinatesInput
                        value={field.value.text}
                        caption={position && describeOrigin(t, position)}
                        error={error}
                        onChangeText={(text) => field.onChange({ ...field.value, text })}
                        onBlur={field.onBlur}
                    />
                    <TextLink
                        label={t(position ? 'spotEdit.adjust' : 'spotEdit.map')}
                        aria-label={t(position ? 'spotEdit.adjustLabel' : 'spotEdit.mapLabel')}
                        onPress={openPicker}
                    />
                </View>
            </View>
            <FieldError message={error} style={styles.rowError} />
            {isAccuracyPoor(accuracyM) && (
                <Banner
                    title={t('spotEdit.accuracyWarning.title', {
                        distance: formatDistance(accuracyM),
                    })}
                    message={t('spotEdit.accuracyWarning.message')}
                    style={styles.accuracyWarning}
                />
            )}
            {isPickerOpen && (
                <PositionPicker
                    initialPosition={position}
                    familyId={activityId && getActivity(activityId).familyId}
                    onConfirm={confirmPicker}
                    onCancel={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
