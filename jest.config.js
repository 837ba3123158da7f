const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { parse } = require('node:path');
const { transform: expoTransform } = require('jest-expo/jest-preset');

// Each file here stands in for the native package of the same name.
const STAND_INS = '__tests__/support/native';
const standIns = Object.fromEntries(
  readdirSync(`${__dirname}/${STAND_INS}`).map((file) => [
    `^${parse(file).name.replace('+', '/')}$`,
    `<rootDir>/${STAND_INS}/${file}`,
  ]),
);

// Packages that ship only as ES modules or as React Native source.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@neaps',
  'standard-navigation',
  'd3-',
  'internmap',
  'p-timeout',
  'nanoid',
  'i18n-js',
  'make-plural',
];
const SOURCE = '\\.[jt]sx?$';
const BABEL = ['babel-jest', { presets: ['babel-preset-expo'] }];
const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/.stryker-tmp', '<rootDir>/dist'],
};

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  // On a cold cache, the first test in a worker also waits while the whole app is compiled.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/__tests__/{lib,scripts}/**/*.test.ts'],
      transform: { '\\.[cm]?[jt]s$': BABEL },
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      runtime: '<rootDir>/__tests__/support/runtime.js',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(lib|scripts)/'],
      moduleNameMapper: standIns,
      transform: {
        [SOURCE]: [
          'babel-jest',
          { ...expoTransform[SOURCE][1], plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
        '\\.mjs$': BABEL,
        '\\.wav$': '<rootDir>/__tests__/support/soundTransform.js',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUp.ts'],
    },
  ],
};
