import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { FakeMapSurface } from '../../../../dev/fakes/FakeMapSurface';
import { addSpot } from '../../../../dev/testing/builders';
import { createTestContext, type TestContext } from '../../../../dev/testing/createTestContext';
import { openTab, pressControl } from '../../../../dev/testing/journalSteps';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openServiceContext } from '../../services/context';
import { SourceLogo } from '../MapCanvas/SourceLogo';

async function renderMap(context: TestContext) {
    await renderApp(context);
    await openTab('Map');
}

function getSurface() {
    return screen.UNSAFE_getByType(FakeMapSurface);
}

async function moveMap(lat: number, lon: number, zoom: number) {
    await act(async () => getSurface().props.onViewportChange({ lat, lon, zoom }));
}

test('a press on a pin shows the spot with its distance', async () => {
    const context = await createTestContext();
    await addSpot(context);
    await renderMap(context);
    await pressControl('Two Heron Cove');
    expect(screen.getByText(/2\.1\skm/)).toBeVisible();
});

test('the map is told the height that the selected-spot card covers', async () => {
    const context = await createTestContext();
    await addSpot(context);
    await renderMap(context);
    await pressControl('Two Heron Cove');
    fireEvent(screen.getByText(/2\.1\skm/), 'layout', { nativeEvent: { layout: { height: 160 } } });
    expect(getSurface().props.bottomInset).toBe(184);
});

test('each of two spots at one position can be opened', async () => {
    const context = await createTestContext();
    await addSpot(context);
    await addSpot(context, { name: 'Old Boathouse' });
    await renderMap(context);
    await pressControl('2 spots');
    expect(
        await screen.findAllByRole('button', { name: /^(Two Heron Cove|Old Boathouse)/ }),
    ).toHaveLength(2);
});

test('panning does not rebuild the cluster index', async () => {
    const context = await createTestContext();
    await addSpot(context);
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
    await renderMap(context);
    await moveMap(46.7, 8.3, 14);
    await moveMap(46.62, 8.24, 14);
    expect(loadIndex).toHaveBeenCalledTimes(1);
});

test('a map without a spot in view leads back to the spots', async () => {
    const context = await createTestContext({ mapViewport: { lat: 0, lon: 0, zoom: 10 } });
    await addSpot(context);
    await renderMap(context);
    await pressControl('Show my spots');
    expect(screen.getByRole('button', { name: 'Two Heron Cove' })).toBeVisible();
});

test('the outdoor layer replaces a national layer outside its country', async () => {
    await renderMap(await createTestContext({ premium: true, activeLayerId: 'ch-swisstopo' }));
    expect(getSurface().props.layer.id).toBe('ch-swisstopo');
    await moveMap(41.9, 12.5, 10);
    expect(getSurface().props.layer.id).toBe('outdoor');
});

test('a layer that cannot be saved is displayed with an error', async () => {
    const context = await createTestContext();
    await renderMap(context);
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('France', 'radio');
    expect(getSurface().props.layer.id).toBe('fr-ign');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test('the credit of Singapore has the logo that its terms require', async () => {
    const mapViewport = { lat: 1.35, lon: 103.82, zoom: 12 };
    await renderMap(
        await createTestContext({ premium: true, activeLayerId: 'sg-onemap', mapViewport }),
    );
    expect(screen.UNSAFE_getByType(SourceLogo).props.url).toBe(
        'https://www.onemap.gov.sg/web-assets/images/logo/om_logo.png',
    );
});

test('the locate button centres the map on the user', async () => {
    const context = await createTestContext({ mapViewport: { lat: 0, lon: 0, zoom: 5 } });
    await renderMap(context);
    await pressControl('Show my position');
    const { settings } = await openServiceContext(context);
    expect(settings.get().mapViewport).toEqual({ lat: 46.6021, lon: 8.229, zoom: 14 });
});

test('opening the map does not ask for location permission', async () => {
    const context = await createTestContext();
    context.location.permission = 'undetermined';
    await renderMap(context);
    expect(context.location.permission).toBe('undetermined');
});

test('the GPS stops when another tab opens', async () => {
    const context = await createTestContext();
    await renderMap(context);
    expect(context.location.watcherCount).toBe(1);
    await openTab('Spots');
    expect(context.location.watcherCount).toBe(0);
});

test('a build without a Maps key shows an explanation and mounts no map', async () => {
    const context = await createTestContext();
    context.config.isMapAvailable = false;
    await renderMap(context);
    expect(screen.getByText('The map is not available')).toBeVisible();
    expect(screen.UNSAFE_queryByType(FakeMapSurface)).toBeNull();
});
