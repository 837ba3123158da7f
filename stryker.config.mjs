export default {
  testRunner: 'jest',
  jest: { configFile: '__tests__/support/mutation/jest.config.js', enableFindRelatedTests: false },
  mutate: [
    'src/lib/anchor/{drift,ground,watch}.ts',
    'src/lib/alarms/{battery,board,plan}.ts',
    'src/services/alarms/{alarms,loudness,routes,soundTest}.ts',
  ],
  ignorePatterns: ['dist', 'docs', 'e2e', 'bench', 'test-results'],
  concurrency: 2,
  timeoutMS: 60_000,
  incremental: true,
  reporters: ['clear-text', 'progress-append-only', 'html'],
  clearTextReporter: { reportTests: false, logTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};
