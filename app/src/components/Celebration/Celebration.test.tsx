import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { pressControl, renderSpotDetail } from '../../../../dev/testing/journalSteps';

beforeEach(async () => {
    const context = await createTestContext();
    await addSpot(context);
    await renderSpotDetail(context);
    await pressControl('Log visit');
    await pressControl('Save visit');
    await screen.findByTestId('celebration');
});

test('"See all trophies" opens the collection', async () => {
    await pressControl('See all trophies');

    expect(await screen.findByRole('tab', { name: 'Unlocked' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button closes only the celebration', async () => {
        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

        expect(await screen.findByRole('heading', { name: 'Two Heron Cove' })).toBeOnTheScreen();
    });
}
