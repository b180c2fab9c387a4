import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { Button, useSnackbar, useSnackbarDeferral } from '.';
import type { SnackbarOptions } from './Snackbar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function SnackbarTrigger(options: SnackbarOptions) {
    const { showSnackbar } = useSnackbar();
    return <Button label="Show" onPress={() => showSnackbar(options)} />;
}

async function showAndAdvance(durationMs: number) {
    fireEvent.press(screen.getByRole('button', { name: 'Show' }));
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('a message disappears after 3 seconds', async () => {
    renderComponent(<SnackbarTrigger message="Spot saved" />);

    await showAndAdvance(3000);

    expect(screen.queryByText('Spot saved')).toBeNull();
});

test('a new message restarts the timeout', async () => {
    renderComponent(<SnackbarTrigger message="Spot saved" />);

    await showAndAdvance(2000);
    await showAndAdvance(2000);

    expect(screen.getByText('Spot saved')).toBeOnTheScreen();
});

test('an action is still available after 6 seconds', async () => {
    const onPress = jest.fn();
    renderComponent(<SnackbarTrigger message="Dismissed" action={{ label: 'Undo', onPress }} />);
    await showAndAdvance(6000);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
});

test('pressing the action removes the message', async () => {
    renderComponent(
        <SnackbarTrigger message="Dismissed" action={{ label: 'Undo', onPress: jest.fn() }} />,
    );
    await showAndAdvance(0);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Dismissed')).toBeNull();
});

describe('a deferred message', () => {
    function DeferringButton({ onPress }: { onPress: () => void }) {
        useSnackbarDeferral();
        return <Button label="Close" onPress={onPress} />;
    }

    function DeferringOverlay() {
        const [isOpen, setIsOpen] = useState(true);
        return isOpen && <DeferringButton onPress={() => setIsOpen(false)} />;
    }

    beforeEach(async () => {
        renderComponent(
            <>
                <SnackbarTrigger message="Spot saved" />
                <DeferringOverlay />
            </>,
        );
        await showAndAdvance(0);
    });

    test('is hidden during the deferral', () => {
        expect(screen.queryByText('Spot saved')).toBeNull();
    });

    test('appears after a deferral that exceeds its timeout', async () => {
        await act(() => jest.advanceTimersByTimeAsync(10_000));

        fireEvent.press(screen.getByRole('button', { name: 'Close' }));

        expect(screen.getByText('Spot saved')).toBeOnTheScreen();
    });
});
