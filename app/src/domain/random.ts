/** Returns a number in [0, 1) on each call. */
export type RandomGenerator = () => number;

/** Creates a Mulberry32 generator. The same `seed` gives the same sequence on every platform. */
export function createRandomGenerator(seed: number): RandomGenerator {
    let state = seed >>> 0;
    return () => {
        state = (state + 0x6d2b79f5) >>> 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    };
}

/** Returns the unsigned 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashString(text: string): number {
    let hash = 0x811c9dc5;
    for (let index = 0; index < text.length; index += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return hash >>> 0;
}
