const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'features', 'providers', 'store', 'services', 'database', 'stock', 'config', 'shared'];

/** Lets `layer` import only itself and the `allowed` layers, and none of the `bannedPackages`. */
function layerRule(layer, allowed, bannedPackages = []) {
  const others = LAYERS.filter((other) => other !== layer && !allowed.includes(other));
  const patterns = [
    {
      regex: `^(@|(\\.\\./)+\\.\\.|\\.\\.)/(${others.join('|')})(/|$)`,
      message: `${layer}/ may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias to leave a folder.' },
    ...bannedPackages.map((regex) => ({ regex, message: `${layer}/ must stay free of this.` })),
  ];
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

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
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use ask().' },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: 'The app uses no network.' })),
      ],
    },
  },
  layerRule('shared', []),
  layerRule('config', []),
  layerRule('stock', ['config', 'shared'], [...UI, '^@?expo', '^sql\\.js']),
  layerRule('database', ['stock', 'config', 'shared'], UI),
  layerRule('services', ['stock', 'config', 'shared']),
  layerRule('store', ['stock', 'config', 'shared']),
  layerRule('providers', ['database', 'services', 'stock', 'config', 'shared']),
  layerRule('features', ['providers', 'store', 'services', 'database', 'stock', 'config', 'shared'], ['^expo-sqlite']),
  layerRule('app', ['features']),
]);
