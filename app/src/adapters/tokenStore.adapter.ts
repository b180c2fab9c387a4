import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../ports/TokenStore';

const TOKEN_KEY = 'signInToken';
// A backup can continue after the screen locks, and a device backup does not copy the token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
    readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
