// Far from UTC, so that a test fails if the app confuses a local day with a UTC day.
process.env.TZ = 'Pacific/Auckland';

const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'react-redux',
    '@reduxjs',
    'immer',
    'pitchy',
];

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/{dev,scripts,src,test}/**/*.test.{ts,tsx}'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        // Metro resolves gesture-handler to its TypeScript source, where the Babel plugin finds its worklets.
        moduleNameMapper: {
            '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
            '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
            '^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        },
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // On a cold cache, the first screen test of a file transforms the whole app.
    testTimeout: 240_000,
};
