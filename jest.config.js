const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with daylight saving, so that calendar arithmetic is tested across both changes.
process.env.TZ = 'America/New_York';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // The HTTP client and the fake server need these to make progress.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro takes the source. In the CommonJS build, worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|@shopify/react-native-skia|'),
    ),
    clearMocks: true,
    restoreMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a process transforms every route.
  testTimeout: 180_000,
};
