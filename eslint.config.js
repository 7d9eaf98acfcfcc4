const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { configs: typescriptConfigs } = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/jest/**'];

const DEV_IMPORTS = {
  regex: '^@hayloft/dev|(^|/)dev/',
  message: 'Production code must not import dev/.',
};

/** Forbids `files` to import dev/ and the modules that match `patterns`. */
function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function matchAppLayers(layers, options) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})/`,
    message: 'Imports point one way: screens → hooks → stores, services → api, database, platform.',
    ...options,
  };
}

function matchServerLayers(regex) {
  return {
    regex,
    allowTypeImports: true,
    message: 'Imports point one way: routes → service → repository.',
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'providers'];
const NATIVE_IMPORTS = {
  regex: '^(react|react-native|expo)($|-)',
  allowTypeImports: true,
  message: 'Reach the device through Platform.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'dev/.data/', 'data/']),
  expoConfig,
  {
    rules: {
      // The compiler checks these, and much faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['dev/testing/jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...TEST_FILES, '**/styles.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },

  restrictImports(['{app,contract,server}/**/*.{ts,tsx}']),
  restrictImports(
    ['app/src/screens/**'],
    matchAppLayers(['api', 'database', 'platform'], { allowTypeImports: true }),
  ),
  restrictImports(
    ['app/src/components/**'],
    matchAppLayers(['screens', 'api', 'database', 'platform'], { allowTypeImports: true }),
  ),
  restrictImports(['app/src/hooks/**'], matchAppLayers(['screens', 'platform/expo'])),
  restrictImports(
    ['app/src/{services,stores}/**'],
    matchAppLayers([...UI_LAYERS, 'platform/expo']),
    NATIVE_IMPORTS,
  ),
  restrictImports(
    ['app/src/{api,database,platform,utils,constants}/**'],
    matchAppLayers([...UI_LAYERS, 'services', 'stores']),
  ),
  restrictImports(['server/src/**/*{routes,Routes}.ts'], matchServerLayers('[rR]epository$')),
  restrictImports(['server/src/**/*{service,Service}.ts'], matchServerLayers('[rR]outes$')),
  restrictImports(
    ['server/src/**/*{repository,Repository}.ts'],
    matchServerLayers('([rR]outes|[sS]ervice)$'),
  ),
  {
    // The type declarations offer these APIs, but Hermes with Expo's polyfills does not.
    files: ['{app,contract}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'location',
        'MessageChannel',
        'Worker',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'throwIfAborted', message: 'Read signal.aborted.' },
        { object: 'signal', property: 'reason', message: 'React Native drops the abort reason.' },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
    },
  },
]);
