import { createTestContext } from '../../../dev/testing/createTestContext';
import { appLaunched } from './lifecycle.events';
import { viewportDisplayed } from './map.events';
import { openStore } from './store';

async function openSpiedStore() {
    const context = await createTestContext();
    return { prune: jest.spyOn(context.tileCache, 'prune'), store: await openStore(context) };
}

test('prunes the tile cache to 450 MB at launch', async () => {
    const { store, prune } = await openSpiedStore();
    store.dispatch(appLaunched());
    expect(prune.mock.calls).toEqual([[450_000_000]]);
});

test('prunes the tile cache after every 50 viewports', async () => {
    const { store, prune } = await openSpiedStore();
    for (let count = 0; count < 149; count += 1) {
        store.dispatch(viewportDisplayed());
    }
    expect(prune).toHaveBeenCalledTimes(2);
});
