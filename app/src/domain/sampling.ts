/** Returns at most `maxCount` of `items`, evenly spaced and in their original order. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
    const count = Math.min(maxCount, items.length);
    return Array.from(
        { length: count },
        (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)],
    );
}
