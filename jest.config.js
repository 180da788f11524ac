const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// London has clock changes, which the date tests rely on.
process.env.TZ = 'Europe/London';

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
const ADAPTER_TESTS = '<rootDir>/__tests__/adapters/**/*.test.{ts,tsx}';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // The d3 packages ship only ES modules.
  transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(d3-|internmap|'), ...otherPatterns],
};

function createNativeProject(platform, otherPlatform, testMatch) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/helpers/setupNative.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    clearMocks: true,
    testMatch,
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      // Global lookups through Jest's sandbox dominate the property tests.
      sandboxInjectedGlobals: [
        'Array',
        'JSON',
        'Map',
        'Math',
        'Number',
        'Object',
        'Promise',
        'String',
        'Symbol',
      ],
      testMatch: ['<rootDir>/__tests__/{unit,integration}/**/*.test.ts'],
    },
    createNativeProject('ios', 'android', [
      ADAPTER_TESTS,
      '<rootDir>/__tests__/integration/**/*.test.tsx',
    ]),
    createNativeProject('android', 'ios', [ADAPTER_TESTS]),
  ],
};
