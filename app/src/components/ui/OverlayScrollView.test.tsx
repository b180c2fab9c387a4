import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { OverlayScrollView } from './OverlayScrollView';

const VIEWPORT_HEIGHT = 200;
const INPUT_TOP = 300;

function showKeyboard(inputHeight: number) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_ancestor, onSuccess) => onSuccess(0, INPUT_TOP, 358, inputHeight),
    } as ReturnType<typeof TextInput.State.currentlyFocusedInput>);
    jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
    const [, listener] = (KeyboardEvents.addListener as jest.Mock).mock.lastCall;
    listener();
}

test.each([
    ['the label of an input that fits', 92, 268],
    ['the last line of an input that does not fit', 220, 320],
])('the keyboard scrolls to %s', (_name, inputHeight, expectedOffset) => {
    render(
        <OverlayScrollView>
            <TextInput />
        </OverlayScrollView>,
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });

    showKeyboard(inputHeight);

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset });
});
