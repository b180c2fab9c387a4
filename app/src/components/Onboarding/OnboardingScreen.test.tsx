import { screen, userEvent } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { renderApp } from '../../../../dev/testing/renderApp';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext({ onboardingCompleted: false });
    context.location.permission = 'undetermined';
    context.photoLibrary.permission = 'undetermined';
});

async function pressButton(name: string) {
    await userEvent.press(await screen.findByRole('button', { name }));
}

async function openSetupStep() {
    await renderApp(context);
    await pressButton('Skip');
}

test('the three panels lead to the setup step', async () => {
    await renderApp(context);

    const headings = [];
    for (const name of ['Next', 'Next', 'Get started']) {
        await pressButton(name);
        headings.push(screen.getAllByRole('heading')[0].props.children);
    }

    expect(headings).toEqual([
        'Your photos already know the way',
        'Go outside and grow your world',
        'Before you set off',
    ]);
});

test('onboarding completes without requesting a permission', async () => {
    await openSetupStep();

    await pressButton('Continue');
    await screen.findByRole('tab', { name: 'Spots' });

    expect([context.location.permission, context.photoLibrary.permission]).toEqual([
        'undetermined',
        'undetermined',
    ]);
});

test('choosing a language translates the screen', async () => {
    await openSetupStep();

    await userEvent.press(screen.getByRole('radio', { name: 'Italiano' }));

    expect(await screen.findByText('Prima di partire')).toBeOnTheScreen();
});

test('a granted permission is shown as allowed', async () => {
    await openSetupStep();

    await pressButton('Allow location access');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
    context.photoLibrary.promptAnswer = 'denied';
    await openSetupStep();

    await pressButton('Allow photo access');
    await pressButton('Open settings');

    expect(context.system.settingsOpenCount).toBe(1);
});
