import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './dateTimePicker.adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

function chooseDateTime(date: Date) {
    if (Platform.OS === 'ios') {
        fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, date);
        return;
    }
    const { mock } = DateTimePickerAndroid.open as jest.Mock;
    mock.calls[0][0].onValueChange({}, date);
    mock.calls[1][0].onValueChange({}, date);
}

it('reports the chosen instant once', () => {
    const onChange = jest.fn();
    render(
        <DateTimePicker
            value={9000}
            maximumValue={9000}
            locale="en-GB"
            label="Date"
            accentColor="#264653"
            onChange={onChange}
            onClose={jest.fn()}
        />,
    );
    chooseDateTime(new Date(5000));
    expect(onChange.mock.calls).toEqual([[5000]]);
});
