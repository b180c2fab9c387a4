// Node has these built-ins and Hermes lacks them. Without them, a test fails where the app or one
// of its libraries would fail on a phone. `crypto` and `WebAssembly` stay, for the fakes and sql.js.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_PROPERTIES = [
    [globalThis, ['FinalizationRegistry', 'Iterator', 'Temporal']],
    [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
    [Array, ['fromAsync']],
    [Array.prototype, ['toSorted']],
    [Map, ['groupBy']],
    [Object, ['groupBy']],
    [RegExp, ['escape']],
    [Uint8Array, ['fromBase64']],
    [
        Intl,
        ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    ],
    [Intl.DateTimeFormat.prototype, ['formatRange']],
    [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [target, names] of MISSING_PROPERTIES) {
    names.forEach((name) => delete target[name]);
}
