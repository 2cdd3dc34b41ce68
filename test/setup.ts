import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

// The router's testing library substitutes Reanimated's mock, which runs no reaction. The graph needs the real library.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
