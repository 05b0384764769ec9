const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['*.test.*', '*.perf-test.*', '*.spec.*', 'server/test/**', 'src/**/testing/**'];

// A directory may import from its own layer and from those below it.
const APP_LAYERS = [
  ['screens'],
  ['components', 'hooks', 'auth'],
  ['api', 'offline', 'store'],
  ['services', 'utils'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message:
    'Imports point down: screens, then components and hooks, then api, offline and store, then services and utils.',
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map(area => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Move a part that two screen areas use to src/components or src/hooks.',
}));

const entryPointZones = [
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './e2e', './server'] },
  {
    target: ['./src/!(native)/**', './src/*.tsx', './App.tsx'],
    from: './src/native',
    message: 'Use useServices().',
  },
];

const serverZones = [
  { target: './server/src', from: ['./server/dev', './server/test'] },
  {
    target: './server/src/**/*.routes.ts',
    from: './server/src/**/*.repository.ts',
    message: 'Call a service.',
  },
  { target: './server/src/**/*.service.ts', from: './server/src/**/*.routes.ts' },
  { target: './server/src/**/*.repository.ts', from: './server/src/**/*.{routes,service}.ts' },
];

const HERMES_MESSAGE = 'Hermes does not have it, although Node and Chromium do.';
const MISSING_INTL_MEMBERS = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'];
const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'document', 'localStorage'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'src/api/generated*', 'server/data'],
  reportUnusedDisableDirectives: true,
  settings: { 'import/resolver': 'typescript' },
  rules: {
    'import/no-duplicates': 'error',
    'no-bitwise': 'off',
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...layerZones, ...screenZones, ...entryPointZones, ...serverZones] },
        ],
      },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        // A style factory's inferred type is what gives each style its name.
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true, allowedNames: ['createStyles'] },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_INTL_MEMBERS.map(property => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { property: 'toSorted', message: HERMES_MESSAGE },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Put the difference behind a service, and give the preview a stand-in.',
          },
          {
            selector: "JSXAttribute[name.name='role'][value.value='slider']",
            message: 'Use accessibilityRole="adjustable": VoiceOver cannot adjust a view with this role.',
          },
        ],
      },
    },
    {
      files: ['server/src/**'],
      excludedFiles: ['*.repository.ts', 'server/src/database/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { name: 'sql-template-tag', message: 'SQL belongs in a repository.' },
        ],
      },
    },
    {
      // These tests run in Vitest and Playwright, whose APIs differ from Jest's.
      files: ['server/**', 'e2e/**'],
      rules: { 'jest/valid-expect': 'off' },
    },
  ],
};
