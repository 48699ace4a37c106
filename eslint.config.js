const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'pcTool', 'features', 'providers', 'store', 'services', 'database', 'stock', 'config', 'shared'];

// A feature imports only those before it. Pages that compose several features come last.
const FEATURES = [
  'spreadsheet',
  'history',
  'paperwork',
  'parties',
  'lots',
  'value',
  'outlook',
  'items',
  'labels',
  'backup',
  'import',
  'export',
  'scan',
  'count',
  'recordForm',
  'receive',
  'ship',
  'notifications',
  'sample',
  'expiring',
  'reports',
  'privacy',
  'activity',
  'recordPage',
  'trace',
  'lotPage',
  'itemPage',
  'home',
  'settings',
  'shell',
];

const unlisted = readdirSync(`${__dirname}/src/features`).filter((name) => !name.startsWith('.') && !FEATURES.includes(name));
if (unlisted.length > 0) throw new Error(`Give each feature its place in FEATURES: ${unlisted.join(', ')}`);

/** Lets `layer` import only itself and the `allowed` layers, and none of the `bannedPackages`. */
function layerRule(layer, allowed, bannedPackages = [], files = '**') {
  const others = LAYERS.filter((other) => other !== layer && !allowed.includes(other));
  const patterns = [
    {
      regex: `^(@|(\\.\\./)+\\.\\.|\\.\\.)/(${others.join('|')})(/|$)`,
      message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias to leave a folder.' },
    ...bannedPackages.map((regex) => ({ regex, message: `${layer}/ must stay free of this.` })),
  ];
  return { files: [`src/${layer}/${files}`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Goes by the resolved file, so it also holds for relative paths and for `import()`. */
const featureOrder = {
  files: ['src/features/**'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: `${__dirname}/src/features`,
        zones: FEATURES.slice(0, -1).map((feature, index) => ({
          target: feature,
          from: FEATURES.slice(index + 1),
          message: `${feature}/ may import only the features before it in FEATURES.`,
        })),
      },
    ],
  },
};

// Chromium and Node have all of these, so no test would notice one.
const NOT_IN_HERMES = 'Hermes, which phones run, does not have this.';
const MISSING_STATICS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
};
const ITERATOR_HELPER = /^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/;
const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
  `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object[callee.property.name='matchAll']`,
];

// A released migration is never edited, so live code must not share its SQL.
const RELEASED_SCHEMA = 'schema/v[12]/';
const UI = ['^react($|-)', '^@/shared/(components|hooks)'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', '.expo/', '.cache/', 'test-results/', 'ios/', 'android/', 'expo-env.d.ts'] },
  {
    files: ['*.js', 'plugins/**', 'tools/**', 'tests/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['tests/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['tests/browser/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['page', 'context'].map((object) => ({
          object,
          property: 'clock',
          message: 'Tests share a browser. Use the clock fixture.',
        })),
      ],
    },
  },
  // The type check finds the same faults here, and this rule would parse every imported library to do so.
  { files: ['src/**/*.{ts,tsx}', 'tools/**/*.ts'], rules: { 'import/namespace': 'off' } },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: NOT_IN_HERMES })),
        ),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use ask().' },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app uses no network.' })),
        ...['Iterator', 'MessageChannel', 'WebAssembly', 'crypto'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': ['error', ...MISSING_SYNTAX.map((selector) => ({ selector, message: NOT_IN_HERMES }))],
    },
  },
  layerRule('shared', []),
  layerRule('config', []),
  layerRule('stock', ['config', 'shared'], [...UI, '^@?expo', '^sql\\.js']),
  layerRule('database', ['stock', 'config', 'shared'], [...UI, RELEASED_SCHEMA]),
  layerRule('database', ['stock', 'config', 'shared'], UI, 'migrations.ts'),
  layerRule('services', ['stock', 'config', 'shared']),
  layerRule('store', ['stock', 'config', 'shared']),
  layerRule('providers', ['database', 'services', 'stock', 'config', 'shared']),
  layerRule(
    'features',
    ['providers', 'store', 'services', 'database', 'stock', 'config', 'shared'],
    ['^expo-sqlite', RELEASED_SCHEMA],
  ),
  // A screen reaches the database only through a hook.
  layerRule('features', ['providers', 'store', 'services', 'stock', 'config', 'shared'], ['^expo-sqlite'], '**/*.tsx'),
  featureOrder,
  layerRule('pcTool', ['features', 'store', 'stock', 'config', 'shared'], [...UI, '^@?expo']),
  layerRule('app', ['features', 'shared']),
]);
