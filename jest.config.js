const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'kdbush',
  'react-error-boundary',
  'react-redux',
  'supercluster',
  'uuid',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    // Screens run on both platforms. Logic without a view runs once.
    testRegex: platform === 'ios' ? '\\.test\\.tsx?$' : '\\.test\\.tsx$',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  testTimeout: 60_000,
};
