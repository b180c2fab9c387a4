import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { BottomSheet, Dialog, Text } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function pressAndroidBack() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function SiblingDialogs({ openTitle }: { openTitle: string }) {
    return ['First', 'Second'].map((title) => (
        <Dialog key={title} visible={title === openTitle} title={title} onClose={jest.fn()} />
    ));
}

test.each([
    ['dialog', Dialog],
    ['bottom sheet', BottomSheet],
])('the Android back button closes a %s', async (_name, Component) => {
    const onClose = jest.fn();
    renderComponent(
        <Component visible title="Title" onClose={onClose}>
            <Text>Content</Text>
        </Component>,
    );
    await advanceTime(500);

    pressAndroidBack();

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('a loading dialog ignores the Android back button', async () => {
    const onClose = jest.fn();
    renderComponent(<Dialog visible loading title="Title" onClose={onClose} />);
    await advanceTime(500);

    pressAndroidBack();

    expect(onClose).not.toHaveBeenCalled();
});

test.each([
    ['First', 'Second'],
    ['Second', 'First'],
])(
    'after %s closes, its sibling %s mounts only once the dismissal is over',
    async (closingTitle, openingTitle) => {
        renderComponent(<SiblingDialogs openTitle={closingTitle} />);
        await advanceTime(500);

        screen.rerender(<SiblingDialogs openTitle={openingTitle} />);
        const mountedTitles = [];
        for (const durationMs of [100, 100, 200]) {
            await advanceTime(durationMs);
            mountedTitles.push(
                screen.queryAllByRole('heading').map((heading) => heading.props.children),
            );
        }

        expect(mountedTitles).toEqual([[closingTitle], [], [openingTitle]]);
    },
);

test('a closing dialog keeps its last content during the exit animation', async () => {
    renderComponent(<Dialog visible title="Delete Two Heron Cove?" onClose={jest.fn()} />);
    await advanceTime(500);

    screen.rerender(<Dialog visible={false} title="Delete ?" onClose={jest.fn()} />);

    expect(screen.getByRole('heading')).toHaveTextContent('Delete Two Heron Cove?');
});

test('a dialog inside a closing sheet unmounts before the sheet', async () => {
    const renderSheet = (visible: boolean) => (
        <BottomSheet visible={visible} title="Sheet" onClose={jest.fn()}>
            <Dialog visible={visible} title="Dialog" onClose={jest.fn()} />
        </BottomSheet>
    );
    renderComponent(renderSheet(true));
    await screen.findByText('Dialog');

    screen.rerender(renderSheet(false));

    expect(screen.getByRole('heading')).toHaveTextContent('Sheet');
});
