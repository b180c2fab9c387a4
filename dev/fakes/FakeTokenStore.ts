import type { KeyValueStore } from '../../app/src/ports/KeyValueStore';
import type { TokenStore } from '../../app/src/ports/TokenStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';

const TOKEN_KEY = 'fakeToken';

export class FakeTokenStore implements TokenStore {
    constructor(private readonly storage: KeyValueStore = new FakeKeyValueStore()) {}

    readToken(): Promise<string | null> {
        return this.storage.getItem(TOKEN_KEY);
    }

    writeToken(token: string): Promise<void> {
        return this.storage.setItem(TOKEN_KEY, token);
    }

    deleteToken(): Promise<void> {
        return this.storage.removeItem(TOKEN_KEY);
    }
}
