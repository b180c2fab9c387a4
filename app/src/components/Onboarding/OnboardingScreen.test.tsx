import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { pressControl } from '../../../../dev/testing/journalSteps';
import { renderApp } from '../../../../dev/testing/renderApp';
import { buildArchive } from '../../../../dev/testing/transferFiles';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext({ onboardingCompleted: false });
    context.location.permission = 'undetermined';
    context.photoLibrary.permission = 'undetermined';
});

async function openSetupStep() {
    await renderApp(context);
    await pressControl('Skip');
}

test('the three panels lead to the setup step', async () => {
    await renderApp(context);

    const headings = [];
    for (const name of ['Next', 'Next', 'Get started']) {
        await pressControl(name);
        headings.push(screen.getAllByRole('heading')[0].props.children);
    }

    expect(headings).toEqual([
        'Your photos already know the way',
        'Go outside and grow your world',
        'Before you set off',
    ]);
});

if (Platform.OS === 'android') {
    test('the back button returns to the previous panel', async () => {
        await renderApp(context);
        await pressControl('Next');

        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(screen.getByRole('heading')).toHaveTextContent(
            'Keep the places worth finding again',
        );
    });
}

test('onboarding completes without requesting a permission', async () => {
    await openSetupStep();

    await pressControl('Continue');
    await screen.findByRole('tab', { name: 'Spots' });

    expect([context.location.permission, context.photoLibrary.permission]).toEqual([
        'undetermined',
        'undetermined',
    ]);
});

test('choosing a language translates the screen', async () => {
    await openSetupStep();

    await pressControl('Italiano', 'radio');

    expect(await screen.findByText('Prima di partire')).toBeOnTheScreen();
});

test('a granted permission is shown as allowed', async () => {
    await openSetupStep();

    await pressControl('Set up location access');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
    context.photoLibrary.promptAnswer = 'denied';
    await openSetupStep();

    await pressControl('Set up photo access');
    await pressControl('Open settings');

    expect(context.system.settingsOpenCount).toBe(1);
});

test('the setup step shows the spot count of a restored archive', async () => {
    context.documentPicker.selection = { name: 'fernmark.zip', bytes: buildArchive() };
    await openSetupStep();

    await pressControl('Restore an archive');
    await pressControl('Restore');

    expect(await screen.findByText('2 spots')).toBeOnTheScreen();
});
