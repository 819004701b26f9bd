import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetFakeDevice } from './fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-router's test library installs Reanimated's mock, whose shared values lack the
// `addListener` method that Gesture Handler calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-camera', () => jest.requireActual('./libraryMocks').camera);
jest.mock('expo-image-manipulator', () => jest.requireActual('./libraryMocks').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./libraryMocks').imagePicker);
jest.mock('expo-localization', () => jest.requireActual('./libraryMocks').localization);
jest.mock('expo-network', () => jest.requireActual('./libraryMocks').network);
jest.mock('expo-tracking-transparency', () => jest.requireActual('./libraryMocks').tracking);

beforeEach(async () => {
  resetFakeDevice();
  await AsyncStorage.clear();
});
