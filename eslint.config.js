const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports point down this list, never up.
const LAYERS = ['app', 'components', 'store', 'services', 'db', 'constants', 'lib'];
const NATIVE = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];

const layering = LAYERS.slice(1).map((layer, index) => ({
  files: [`${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...LAYERS.slice(0, index + 1).map((above) => `@/${above}/*`), ...(layer === 'lib' ? NATIVE : [])] },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', '.expo', 'test-results', '**/*.generated.js'] },
  expo,
  ...layering,
  {
    ignores: ['store/create-store.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='zustand']",
          message: 'Use createStore, so that "Delete all data" resets the store.',
        },
      ],
    },
  },
]);
