// Kindle dates are local times, and the expected values are written in UTC.
process.env.TZ = 'UTC';

/** Packages that publish only ES modules or untranspiled source for React Native. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/guards.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test'] : [],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-09T12:00:00Z') },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeMocks.ts'],
  };
}

module.exports = {
  // The first render in a test file loads and transforms React Native.
  testTimeout: 120_000,
  // A worker with a larger heap takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '400MB',
  projects: [
    { ...sharedOptions, displayName: 'logic', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
