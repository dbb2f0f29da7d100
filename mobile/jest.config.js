// These ship code that Node cannot run as it is.
const NEED_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  'standard-navigation',
  'gifted-charts-core',
  'color',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/testing'],
  setupFiles: ['<rootDir>/testing/nativeStandIns.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${NEED_TRANSFORM.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // Node's build of axios, so that screens talk to a real server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
