import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../app/src/ports/DateTimePicker';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimePicker({
    value,
    maximumValue,
    label,
    onChange,
}: DateTimePickerProps): ReactElement {
    return (
        <input
            type="datetime-local"
            aria-label={label}
            defaultValue={lightFormat(value, INPUT_FORMAT)}
            max={lightFormat(maximumValue, INPUT_FORMAT)}
            onChange={({ target }) => target.value && onChange(new Date(target.value).getTime())}
            style={{
                padding: 12,
                border: '1px solid GrayText',
                borderRadius: 12,
                font: '16px sans-serif',
                colorScheme: 'light dark',
            }}
        />
    );
}
