const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'mime',
  'p-limit',
  'yocto-queue',
];

/** Libraries that are published without Flow types. Babel needs several times as long for them. */
const ESBUILD_DIRECTORIES = [
  '@react-navigation',
  '@shopify/flash-list/dist',
  'expo/virtual',
  'react-native/Libraries/Renderer/implementations',
  'react-native-(gesture-handler|reanimated|screens)/lib',
];

/** Jest runs the tests that need React Native. Vitest runs all others. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['app', 'contract', 'dev', 'e2e'].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.tsx', '**/app/src/platform/**/*.test.ts'],
    transform: {
      [`/node_modules/(${ESBUILD_DIRECTORIES.join('|')})/.+\\.js$`]:
        '<rootDir>/dev/testing/jest/esbuildTransformer.cjs',
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/app/src/$1',
      // Metro uses this source too. The worklets of the compiled build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The Node.js build sends real requests. The React Native build would reach a mocked fetch.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jest/nativeMocks.js',
      '<rootDir>/dev/testing/jest/setup.js',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.cjs',
  globalTeardown: '<rootDir>/dev/testing/jest/globalTeardown.cjs',
  testTimeout: 90_000,
  // A worker waits for the server for about half of its time.
  maxWorkers: availableParallelism() + 1,
  workerIdleMemoryLimit: '1500MB',
};
