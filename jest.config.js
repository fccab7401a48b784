const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'gifted-charts-core',
];

// Large parts of those packages that are already plain CommonJS.
const COMPILED_PATHS = ['/lib/commonjs/', '/Renderer/implementations/', 'expo/virtual/streams'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./test/babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      `/node_modules/.*(${COMPILED_PATHS.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default reserves one core, which leaves a single worker on a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first test of a file also compiles the modules that it uses.
  testTimeout: 180_000,
};
