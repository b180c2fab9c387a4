import { render, waitFor } from '@testing-library/react-native';

import { App } from '../../app/src/App';
import { FakeMapSurface } from '../fakes/FakeMapSurface';
import type { TestContext } from './createTestContext';

/** Renders the whole app on the data of `context` and waits until the splash screen is hidden. */
export async function renderApp(context: TestContext): Promise<void> {
    context.system.isSplashVisible = true;
    render(<App dependencies={{ ...context, MapSurface: FakeMapSurface }} />);
    await waitFor(() => expect(context.system.isSplashVisible).toBe(false));
}
