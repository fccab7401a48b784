const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default reserves one core, which leaves a single worker on a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
