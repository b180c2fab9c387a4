import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../ports/DateTimePicker';

function InlinePicker({
    value,
    maximumValue,
    locale,
    label,
    accentColor,
    onChange,
}: DateTimePickerProps): ReactElement {
    return (
        <NativeDateTimePicker
            mode="datetime"
            // The spinner has no month or year wheel in this mode.
            display="inline"
            value={new Date(value)}
            maximumDate={new Date(maximumValue)}
            locale={locale}
            aria-label={label}
            accentColor={accentColor}
            onValueChange={(_event, date) => onChange(date.getTime())}
        />
    );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function DialogPicker({ value, maximumValue, onChange, onClose }: DateTimePickerProps): null {
    const openDialogs = useEffectEvent(() => {
        function finishWith(date: Date): void {
            onChange(date.getTime());
            onClose();
        }

        DateTimePickerAndroid.open({
            mode: 'date',
            value: new Date(value),
            maximumDate: new Date(maximumValue),
            onDismiss: onClose,
            onError: onClose,
            onValueChange: (_dateEvent, date) =>
                DateTimePickerAndroid.open({
                    mode: 'time',
                    value: date,
                    onDismiss: () => finishWith(date),
                    onValueChange: (_timeEvent, dateTime) => finishWith(dateTime),
                }),
        });
    });

    useEffect(() => openDialogs(), []);
    return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
