const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory of src/ may import only the directories after it. */
const LAYERS = ['components', 'hooks', 'state', 'styles', 'audio', 'storage', 'services', 'analysis', 'dsp', 'music'];
const PURE_LAYER_FILES = ['src/{analysis,dsp,music}/**'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports run down this list: ${LAYERS.join(', ')}.`,
}));

const entryZones = [
    { target: ['./app', './src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
    { target: './src', from: './app' },
];

const deviceLibraries = {
    group: ['expo-audio', 'expo-file-system', 'react-native-audio-api'],
    message: 'Only src/services/device imports the device libraries.',
};

const anyPackage = { regex: '^[^.]', message: 'analysis, dsp and music are pure: no React, Expo or I/O.' };

const colorLiteral = { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a theme token.' };

const HERMES_MESSAGE = 'Hermes does not have it.';
const MISSING_GLOBALS = ['Atomics', 'crypto', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly'];
const MISSING_PROPERTIES = [
    'fromAsync',
    'groupBy',
    'toSorted',
    'transfer',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
];

module.exports = defineConfig([
    { ignores: ['**/.expo', 'android', 'ios', 'dist', 'coverage', '**/expo-env.d.ts'] },
    expoConfig,
    {
        rules: {
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
            'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
        },
    },
    {
        files: ['app/**', 'src/**'],
        ignores: ['src/services/device/**', ...TEST_FILES],
        rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraries] }] },
    },
    {
        files: ['app/**', 'src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
            'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((property) => ({ property, message: HERMES_MESSAGE }))],
        },
    },
    {
        files: PURE_LAYER_FILES,
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [anyPackage] }] },
    },
    {
        files: ['app/**', 'src/**'],
        ignores: ['src/styles/**', ...TEST_FILES],
        rules: { 'no-restricted-syntax': ['error', colorLiteral] },
    },
]);
