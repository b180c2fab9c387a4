import { screen, userEvent } from '@testing-library/react-native';

import { seedWorldJournal } from '../../../../dev/demo/seedWorldJournal';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Settings } from '../../domain/settings';

// Launch must not wait for three.js, so the app has to render without evaluating it.
jest.mock('three', () => {
    throw new Error('three was imported statically');
});

async function renderWorld(description: string | null, settings: Partial<Settings> = {}) {
    const context = await createTestContext(settings);
    if (description) {
        await seedWorldJournal(context, description);
    }
    const loadGlSurface = jest.fn(context.loadGlSurface);
    await renderApp({ ...context, loadGlSurface });
    return { loadGlSurface };
}

test('an empty journal prompts for the first spot', async () => {
    await renderWorld(null);

    expect(await screen.findByRole('heading', { name: 'Add your first spot' })).toBeOnTheScreen();
});

test('a screen reader gets a summary of the scene', async () => {
    await renderWorld('3,6');

    expect(
        await screen.findByRole('img', { name: /^Little Isle, tier 2 of 6\. 3 spots\. Autumn\./ }),
    ).toBeOnTheScreen();
});

test('the spot list leads to a spot', async () => {
    await renderWorld('3,0');
    await userEvent.press(await screen.findByRole('button', { name: /3 spots/ }));

    await userEvent.press(await screen.findByRole('button', { name: /Spot 2/ }));

    expect(await screen.findByRole('heading', { name: 'Spot 2' })).toBeOnTheScreen();
});

test('the tier card counts the days to the next tier', async () => {
    await renderWorld('2,62', { premium: true });

    expect(await screen.findByText('18 more days outdoors to reach Highlands')).toBeOnTheScreen();
});

test('a free user sees locks on tiers 4 to 6 and the tier already earned', async () => {
    await renderWorld('2,90');

    expect(
        await screen.findByRole('button', { name: /You have earned Highlands/ }),
    ).toBeOnTheScreen();
    expect(screen.getAllByTestId('locked-tier', { includeHiddenElements: true })).toHaveLength(3);
});

test('after a GL failure the user can try again', async () => {
    const { loadGlSurface } = await renderWorld('1,0');

    await userEvent.press(await screen.findByText('Try again'));

    expect(loadGlSurface).toHaveBeenCalledTimes(2);
});
