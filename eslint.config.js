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

const FOLDERS = [...LAYERS, 'widgets', 'server', 'scripts', 'tests', 'e2e'];
const downFrom = (layer) => LAYERS.slice(LAYERS.indexOf(layer));

/** The folders that each one may import from. A widget's handler enters at the store, as a screen does. */
const MAY_IMPORT = {
  ...Object.fromEntries(LAYERS.map((layer) => [layer, downFrom(layer)])),
  widgets: ['widgets', ...downFrom('store')],
  server: ['server', 'lib'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: FOLDERS.filter((folder) => !allowed.includes(folder)),
  message: `${target}/ imports only from ${allowed.join(', ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'ios', 'android', '.expo', 'test-results', '**/*.generated.js'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['lib/**', 'server/**'], rules: { 'no-restricted-imports': ['error', { patterns: NATIVE }] } },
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
