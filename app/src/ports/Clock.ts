export interface Clock {
    /** Returns the current instant in epoch milliseconds. */
    now(): number;
}
