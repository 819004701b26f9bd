jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-router's test library installs Reanimated's mock, whose shared values lack the
// `addListener` method that Gesture Handler calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
