import { act, screen } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { pressControl, renderSpotList } from '../../../../dev/testing/journalSteps';
import type { PositionFix } from '../../ports/LocationService';

let context: TestContext;

beforeEach(async () => {
    context = await createTestContext();
});

async function pressSpotHere() {
    await renderSpotList(context);
    await pressControl('Spot here');
}

test('a fix worse than 100 m shows a warning', async () => {
    context.location.setPosition({ accuracyM: 140 });

    await pressSpotHere();

    expect(await screen.findByText('Only accurate to 140 m')).toBeOnTheScreen();
});

test('an old fix is labelled as such', async () => {
    jest.spyOn(context.location, 'getCurrentPosition').mockRejectedValue(new Error('No fix'));

    await pressSpotHere();

    expect(await screen.findByText('Your last known position')).toBeOnTheScreen();
});

test('denied access falls back to the map centre and labels it', async () => {
    context.location.permission = 'denied';
    await context.settings.update({ mapViewport: { lat: 45.9, lon: 6.87, zoom: 12 } });
    await pressSpotHere();

    await pressControl('Use the map centre');

    expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('45.90000, 6.87000');
    expect(screen.getByText('Map centre, not your position')).toBeOnTheScreen();
});

test('a retry succeeds once location services are on', async () => {
    context.location.servicesEnabled = false;
    await pressSpotHere();
    await screen.findByText('Location services are off');
    context.location.servicesEnabled = true;

    await pressControl('Try again');

    expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('46.60210, 8.22900');
});

test('a fix that arrives after cancelling opens no form', async () => {
    let resolveFix: (fix: PositionFix) => void;
    jest.spyOn(context.location, 'getCurrentPosition').mockReturnValue(
        new Promise((resolve) => (resolveFix = resolve)),
    );
    await pressSpotHere();
    await pressControl('Cancel');

    await act(async () => resolveFix({ lat: 46.5, lon: 8.25, accuracyM: 8, timestamp: 0 }));

    expect(screen.queryByText('New spot', { includeHiddenElements: true })).toBeNull();
});
