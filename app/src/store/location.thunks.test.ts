import { createTestContext } from '../../../dev/testing/createTestContext';
import { locateDevice } from './location.thunks';
import { openStore } from './store';

test('locateDevice returns the fix when the settings cannot be written', async () => {
    const context = await createTestContext();
    const store = await openStore(context);
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    expect(await store.dispatch(locateDevice())).toMatchObject({ status: 'located' });
});
