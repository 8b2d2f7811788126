const TRANSFORMED_PACKAGES = [
  // React Native and Expo publish untranspiled source.
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  // These resolve to ES modules under the `react-native` export condition.
  'i18n-js',
  'make-plural',
  'uuid',
  'msw',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>', '<rootDir>/../../dev/mobile'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@dev/(.*)$': '<rootDir>/../../dev/mobile/$1',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file pays for transforming its imports, which is slow on a loaded machine.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
