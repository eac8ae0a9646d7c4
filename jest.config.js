function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/(server|dist|dev/dist|dev/package.json)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(e2e|screenshots)/'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // The built file of this entry point is not processed by the worklets plugin.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only components and adapters differ by platform, so other tests run once.
    createProject('android', ['**/*.test.tsx', '**/src/adapters/native/**/*.test.ts']),
  ],
  // A file's first render also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
