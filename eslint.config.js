const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only those after it (docs/architecture.md).
const LAYERS = ['shell', 'navigation', 'screens', 'features', 'hooks', 'store', 'services'];
const PRESENTATION = ['map', 'ui', 'theme', 'i18n', 'lib'];
const forbid = (target, from) => ({ target: `src/${target}`, from: from.map((name) => `src/${name}`) });
const zones = [
  ...LAYERS.slice(1).map((layer, i) => forbid(layer, LAYERS.slice(0, i + 1))),
  ...PRESENTATION.map((layer, i) => forbid(layer, [...LAYERS, ...PRESENTATION.slice(0, i)])),
  forbid('services', ['map', 'ui', 'theme']),
];

const WHOLE_LIBRARIES = [
  { name: 'lodash', message: 'Import single functions: lodash/groupBy.' },
  { name: 'date-fns', message: 'Import single functions: date-fns/addDays.' },
];
const restrictImports = (...patterns) => ['error', { paths: WHOLE_LIBRARIES, patterns }];

// TypeScript knows its own globals, and the cycle rule would serialise all 1,100 at every import: half of lint's time.
const expoRules = expo.map((block) => ({
  ...block,
  languageOptions: { ...block.languageOptions, globals: {} },
}));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', '.stryker-tmp', 'reports', 'test-results'] },
  expoRules,
  {
    rules: {
      // Hermes miscompiles some loops that reassign their own parameters.
      'no-param-reassign': 'error',
      // The type checker does these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/i18n/**'],
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A phone draws words only inside a Text.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': restrictImports({
        group: ['expo-*', '!expo-font', '!expo-status-bar', '!expo-localization'],
        message: 'Device modules belong under services/.',
      }),
    },
  },
  {
    // React Navigation learns the routes by declaration merging.
    files: ['src/navigation/**'],
    rules: { '@typescript-eslint/no-empty-object-type': 'off' },
  },
  {
    files: ['src/services/**'],
    rules: {
      'no-restricted-imports': restrictImports({ regex: '^react$', message: 'No screen is mounted.' }),
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': restrictImports({ regex: '^@?(react|expo)', message: 'Rules are pure.' }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'bench/**', 'e2e/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
  {
    // A restart is simulated by requiring the app afresh.
    files: ['__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a function named `use`.
  {
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
