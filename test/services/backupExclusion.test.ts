import { Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';

const mockNativeModule = { excludeFromBackup: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

test('excludeFromBackup calls the native module only on iOS, where it exists', () => {
  const expectedCalls = Platform.OS === 'ios' ? [['file:///Documents/photos/']] : [];

  excludeFromBackup('file:///Documents/photos/');

  expect(mockNativeModule.excludeFromBackup.mock.calls).toEqual(expectedCalls);
});
