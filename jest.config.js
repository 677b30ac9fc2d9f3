process.env.EXPO_PUBLIC_API_URL = 'https://api.sallang.test';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' },
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/tests/configureLibraries.ts',
    '<rootDir>/tests/resetState.ts',
    '<rootDir>/tests/failOnConsole.ts',
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
