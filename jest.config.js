const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'tamagui|@tamagui|react-redux|@reduxjs|immer|@shopify';

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherPatterns,
  ],
});

module.exports = {
  // On a cold cache, the first test to render the routes also transforms them.
  testTimeout: 180_000,
  projects: [
    project('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '!**/*.android.test.ts']),
    project('android', ['<rootDir>/test/acceptance/*.test.ts', '**/*.android.test.ts']),
  ],
};
