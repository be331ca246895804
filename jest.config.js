const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'react-redux',
  'react-error-boundary',
  '@reduxjs/toolkit',
  'immer',
  'color',
  'standard-navigation',
];

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/harness/setupNative.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
    // Metro reads this package's source. Its compiled build crashes on re-render.
    moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/harness/setupProperties.ts'],
    },
    createNativeProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createNativeProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
