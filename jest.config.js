const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'yaml',
];

module.exports = {
  testTimeout: 60000,
  // Flow tests mostly wait for the mock server, and the default leaves one of two cores idle.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/{src,dev/fakes,tests/acceptance,tests/flows}/**/*.test.js?(x)',
        '<rootDir>/dev/*.test.js',
      ],
      transform: {'\\.jsx$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsole.js'],
    },
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{dev/mock-server,tools,tests/native}/**/*.test.js',
      ],
      transform: {},
    },
    {
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.js'],
      globalSetup: '<rootDir>/tests/browser/buildBundle.js',
      transform: {},
    },
  ],
};
