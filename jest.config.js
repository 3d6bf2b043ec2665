const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...alsoIgnored] = transformIgnorePatterns;
const ES_MODULES =
  'standard-navigation|gifted-charts-core|lucide-react-native|@gorhom';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES}|`),
    ...alsoIgnored,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/library-mocks.ts',
  ],
  // A file's first screen test also compiles the whole app.
  testTimeout: 120_000,
};
