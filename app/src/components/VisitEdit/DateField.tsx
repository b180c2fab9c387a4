import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { toLocalDate } from '../../domain/dates';
import type { Visit } from '../../domain/types';
import type { VisitFormValues } from '../../domain/visitForm';
import { useFormatters } from '../../locales/useFormatters';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useAppTheme } from '../../theme';
import { translateFormError } from '../JournalForm/formErrors';
import { FieldError, FieldLabel, Icon, PressableScale, Text } from '../ui';
import { useStyles } from './styles';

export function DateField({ savedVisit }: { savedVisit: Visit | null }): ReactElement {
    const styles = useStyles();
    const theme = useAppTheme();
    const { t } = useTranslation();
    const { formatDate, locale } = useFormatters();
    const { clock, DateTimePicker } = useDependencies();
    const today = useAppSelector(selectToday);
    const [pickerOpenedAt, setPickerOpenedAt] = useState<number | null>(null);
    const { field, fieldState } = useController<VisitFormValues, 'visitedAt'>({
        name: 'visitedAt',
    });
    const isPickerOpen = pickerOpenedAt !== null;

    function formatVisitTime(visitedAt: number): string {
        const localDate = toLocalDate(visitedAt);
        // A visit that was logged in another time zone keeps its date.
        if (visitedAt === savedVisit?.visitedAt && localDate !== savedVisit.localDate) {
            return formatDate(savedVisit.localDate);
        }
        const day =
            localDate === today
                ? t('visitEdit.today', { date: formatDate(visitedAt, 'dayMonth') })
                : formatDate(visitedAt);
        return `${day}, ${formatDate(visitedAt, 'time')}`;
    }

    function togglePicker(): void {
        Keyboard.dismiss();
        setPickerOpenedAt(isPickerOpen ? null : clock.now());
    }

    const valueText = formatVisitTime(field.value);
    return (
        <View style={styles.field}>
            <FieldLabel label={t('visitEdit.date')} />
            <PressableScale
                aria-label={`${t('visitEdit.date')}, ${valueText}`}
                aria-expanded={isPickerOpen}
                onPress={togglePicker}
                style={[styles.row, styles.dateButton, fieldState.invalid && styles.invalid]}
            >
                <Icon name="calendar-blank-outline" size={22} color="primary" />
                <Text style={styles.texts}>{valueText}</Text>
                <Icon
                    name={isPickerOpen ? 'chevron-up' : 'chevron-down'}
                    size={22}
                    color="textSecondary"
                />
            </PressableScale>
            <FieldError message={translateFormError(t, fieldState.error)} />
            {isPickerOpen && (
                <DateTimePicker
                    value={field.value}
                    maximumValue={pickerOpenedAt}
                    locale={locale}
                    label={t('visitEdit.dateAndTime')}
                    accentColor={theme.colors.link}
                    onChange={field.onChange}
                    onClose={() => setPickerOpenedAt(null)}
                />
            )}
        </View>
    );
}
