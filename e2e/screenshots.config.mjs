import tests from '../playwright.config.mjs';

export default { ...tests, testDir: '.', testMatch: '*.pictures.ts', outputDir: '../test-results' };
