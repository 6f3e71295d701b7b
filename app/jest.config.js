// Packages that ship ES modules, Flow or TypeScript.
const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  // The domain's packages, such as Babel's helpers, come from the app.
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^@domain/(.*)$': '<rootDir>/../domain/src/$1',
    '^zod$': require.resolve('zod'),
    // As in Metro: only in its source does Babel recognise the gestures' worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  globalSetup: '<rootDir>/dev/jest/buildStandIn.js',
  testEnvironment: '<rootDir>/dev/jest/environment.js',
  setupFiles: ['<rootDir>/dev/jest/hermes.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/nativeModules.ts'],
  // Jest leaves a core free by default, which on two cores means one file at a time.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
