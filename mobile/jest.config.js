const preset = require('@react-native/jest-preset');

/** Directories whose tests need no React Native runtime, and start faster without one. */
const LOGIC_DIRECTORIES = ['src/api', 'src/domain', 'src/store', 'src/tasks', 'dev', 'scripts'];

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'lucide-react-native',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
      testMatch: LOGIC_DIRECTORIES.map(directory => `<rootDir>/${directory}/**/*.test.ts`),
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.js'],
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      testPathIgnorePatterns: LOGIC_DIRECTORIES.map(directory => `<rootDir>/${directory}/`),
    },
  ],
};
