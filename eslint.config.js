const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each directory of app/src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
    domain: [],
    ports: ['domain'],
    locales: ['domain'],
    theme: ['domain'],
    scene: ['domain'],
    storage: ['domain', 'ports'],
    api: ['domain', 'ports'],
    services: ['domain', 'ports', 'storage', 'api', 'locales'],
    store: ['domain', 'ports', 'services'],
    adapters: ['domain', 'ports', 'api', 'theme', 'polyfills.ts'],
    providers: ['domain', 'ports', 'services', 'store', 'locales'],
    components: [
        'domain',
        'ports',
        'services',
        'store',
        'locales',
        'theme',
        'scene',
        'providers',
        'navigation',
    ],
    navigation: ['domain', 'store', 'locales', 'theme', 'providers', 'components'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./app/src/${layer}`,
    from: './app/src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screens}.ts'];

module.exports = defineConfig([
    globalIgnores([
        'api/',
        'build/',
        '**/dist/',
        '**/.expo/',
        'app/ios/',
        'app/android/',
        '**/*.generated.ts',
    ]),
    expoConfig,
    {
        rules: {
            // TypeScript checks these, and much faster.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/default': 'off',
            'import/no-unresolved': 'off',
            curly: 'error',
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
                    'newlines-between': 'always',
                },
            ],
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['app/index.tsx', 'app/src/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: './app/src/App.tsx', from: './app/src/adapters' },
                        { target: './app', from: './dev' },
                    ],
                },
            ],
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                '__DEV__',
                'window',
                'document',
                'crypto',
                'WebAssembly',
                'Iterator',
                'Temporal',
                'FinalizationRegistry',
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
                    message: 'Pass a stand-in through <App dependencies> instead.',
                },
                {
                    selector:
                        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
                    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
                },
            ],
            // Built-ins that Node and browsers have and that Hermes or React Native lacks.
            'no-restricted-properties': [
                'error',
                { property: 'toSorted' },
                { property: 'groupBy' },
                { property: 'fromAsync' },
                { property: 'fromBase64' },
                { property: 'formatRange' },
                { property: 'throwIfAborted' },
                { object: 'RegExp', property: 'escape' },
                ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
                    (property) => ({ object: 'Intl', property }),
                ),
            ],
        },
    },
    {
        files: ['app/src/components/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: ['**/services/**'],
                            allowTypeImports: true,
                            message: 'Call a service through a thunk or a query.',
                        },
                    ],
                },
            ],
        },
    },
    {
        // The elements of react-three-fiber take three.js properties.
        files: ['app/src/components/World/**', 'app/src/scene/**'],
        rules: { 'react/no-unknown-property': 'off' },
    },
]);
