import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { openSettingsStorage } from './settingsStorage';

it('defaults to the device language', async () => {
    const settings = await openSettingsStorage(new FakeKeyValueStore(), 'it');
    expect(settings.get().language).toBe('it');
});

it('stores both of two concurrent updates', async () => {
    const keyValueStore = new FakeKeyValueStore();
    const settings = await openSettingsStorage(keyValueStore, 'en');
    await Promise.all([
        settings.update({ language: 'de' }),
        settings.update({ notifications: true }),
    ]);
    const reopenedSettings = await openSettingsStorage(keyValueStore, 'en');
    expect(reopenedSettings.get()).toMatchObject({ language: 'de', notifications: true });
});
