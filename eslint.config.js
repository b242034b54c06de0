const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports point down this list, never up.
const LAYERS = ['app', 'components', 'store', 'services', 'db', 'constants', 'lib'];
const NATIVE = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];

const WIPED_THROUGH = {
  zustand: 'store/create-store.ts',
  'expo-sqlite': 'db/database.ts',
  'expo-file-system': 'services/files.ts',
};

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
    ignores: [...Object.values(WIPED_THROUGH)],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...Object.entries(WIPED_THROUGH).map(([name, file]) => ({
          selector: `ImportDeclaration[importKind!='type'][source.value='${name}']`,
          message: `Go through ${file}, so that "Delete all data" reaches what is stored.`,
        })),
      ],
    },
  },
]);
