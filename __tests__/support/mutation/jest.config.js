const [rules, app] = require('../../../jest.config').projects;

// The rules and the faults, in plain Node and without React Native, so that each mutant costs little.
module.exports = {
  rootDir: require('node:path').resolve(__dirname, '../../..'),
  testMatch: ['<rootDir>/__tests__/support/mutation/suite.js'],
  testEnvironment: require.resolve('./environment'),
  transform: { '\\.[cm]?[jt]sx?$': Object.values(rules.transform)[0], '\\.wav$': app.transform['\\.wav$'] },
  transformIgnorePatterns: rules.transformIgnorePatterns,
  moduleNameMapper: {
    ...app.moduleNameMapper,
    '^(react-native|expo-localization)$': '<rootDir>/__tests__/support/mutation/platform.js',
  },
  modulePathIgnorePatterns: rules.modulePathIgnorePatterns,
  testTimeout: 120_000,
  setupFilesAfterEnv: app.setupFilesAfterEnv,
};
