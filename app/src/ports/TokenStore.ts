/** The sign-in token, in the operating system's encrypted storage. */
export interface TokenStore {
    /** Rejects while the storage is locked. A rejection does not mean that there is no token. */
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}
