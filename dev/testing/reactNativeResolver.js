const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');

/**
 * Resolves a subpath entry, whose package.json has no `name`, by its `react-native` field, as Metro
 * does. The worklets plugin cannot process the CommonJS build of `ReanimatedSwipeable`.
 */
module.exports = function resolveModule(path, options) {
    return resolveWithPreset(path, {
        ...options,
        packageFilter: (manifest) =>
            manifest.name
                ? manifest
                : { ...manifest, main: manifest['react-native'] ?? manifest.main },
    });
};
