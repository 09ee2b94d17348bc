const shared = {
  moduleNameMapper: { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'scripts',
      testEnvironment: 'node',
      roots: ['<rootDir>/scripts', '<rootDir>/bench'],
    },
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: 'node',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/src/testing/seed-random.js'],
    },
    ...['android', 'ios'].map((platform) => ({
      ...shared,
      displayName: `screens-${platform}`,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      globalSetup: '<rootDir>/src/testing/compile-phone-styles.mjs',
      setupFiles: ['<rootDir>/src/testing/seed-random.js', 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/screen-setup.ts'],
    })),
  ],
};
