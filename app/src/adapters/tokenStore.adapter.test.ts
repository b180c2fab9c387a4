import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { tokenStore } from './tokenStore.adapter';

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

it('stores the token on this device only, readable after the screen locks', async () => {
    await tokenStore.writeToken('secret');
    expect(setItemAsync).toHaveBeenCalledWith('signInToken', 'secret', {
        keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
});

it('rejects on a read error instead of reporting no token', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));
    await expect(tokenStore.readToken()).rejects.toThrow('not allowed');
});
