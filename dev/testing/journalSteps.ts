/** User actions that the screen tests of spots and visits share. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { yieldToEventLoop } from '../../app/src/domain/eventLoop';
import type { SpotDetail } from '../../app/src/domain/types';
import { loadSpotDetail, loadSpotSummaries } from '../../app/src/services/spot.service';
import type { TestContext } from './createTestContext';
import { renderApp } from './renderApp';

const TAB_TRANSITION_MS = 60;

/** Presses the last match, which is the one in the topmost dialog. */
export async function pressControl(name: string | RegExp, role: string = 'button'): Promise<void> {
    const controls = await screen.findAllByRole(role, { name });
    await act(async () => {
        fireEvent.press(controls[controls.length - 1]);
    });
}

export async function enterText(label: string, text: string): Promise<void> {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
}

/** Waits inside `act` for the timer with which the tab navigator ends its transition. */
export async function openTab(name: string | RegExp): Promise<void> {
    await pressControl(name, 'tab');
    await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

export async function renderSpotList(context: TestContext): Promise<void> {
    await renderApp(context);
    await openTab('Spots');
}

/** Opens the spot that `addSpot` creates by default. */
export async function renderSpotDetail(context: TestContext): Promise<void> {
    await renderSpotList(context);
    await pressControl(/^Two Heron Cove/);
    await screen.findByRole('heading', { name: 'Two Heron Cove' });
}

/** Unmounts the app and waits for its transactions, since a restart reuses the connection. */
export async function quitApp(): Promise<void> {
    screen.unmount();
    await yieldToEventLoop();
}

export async function loadNewestSpot(context: TestContext): Promise<SpotDetail | null> {
    const [summary] = await loadSpotSummaries(context);
    return summary ? loadSpotDetail(context, summary.id) : null;
}
