export interface IdGenerator {
    /** Returns a random lower-case UUID. */
    createId(): string;
}
