import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { Button, Chip, ProgressBar, RatingInput, SwitchItem, TextField } from '.';

test('a loading button ignores presses', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
});

test('a chip plays the selection haptic', async () => {
    const { system } = renderComponent(<Chip label="Lake" selected={false} onPress={jest.fn()} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Lake' }));

    expect(system.playedEffects).toEqual(['selection']);
});

test('pressing the title of a switch row inverts its value', async () => {
    const onValueChange = jest.fn();
    renderComponent(<SwitchItem title="Favourite" value onValueChange={onValueChange} />);

    await userEvent.press(screen.getByText('Favourite'));

    expect(onValueChange).toHaveBeenCalledWith(false);
});

test.each([
    ['5 stars', 5],
    ['3 stars', null],
])('with a rating of 3, pressing "%s" gives %s', async (name, expectedRating) => {
    const onChange = jest.fn();
    renderComponent(<RatingInput value={3} onChange={onChange} />);

    await userEvent.press(await screen.findByRole('radio', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedRating);
});

test.each([
    [0.42, 42],
    [1.5, 100],
    [-1, 0],
    [NaN, 0],
])('a progress of %s is exposed as %s percent', (progress, expectedPercentage) => {
    renderComponent(<ProgressBar label="Backup" progress={progress} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});

test('a field error is announced to the screen reader', async () => {
    renderComponent(<TextField label="Name" error="Enter a name" />);
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
