import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const REACT_FILES = ['app/**', 'dev/index.js', 'dev/app/**', 'test/screens/**'];
const TEST_FILES = ['**/*.test.js'];

// Each folder of the app may import only those after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'session',
  'services',
  'device',
  'utils',
  'constants',
];

const upwardImports = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `app/src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((above) => `app/src/${above}`),
}));

const crossingImports = [
  { target: ['app', 'server', 'rules'], from: ['dev', 'test'] },
  { target: ['app', 'rules'], from: 'server' },
  { target: ['server', 'rules'], from: 'app' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  js.configs.recommended,
  expo,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
    },
  },
  {
    ignores: REACT_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['app/**/*.test.js', 'test/screens/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{app,server,rules}/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...crossingImports, ...upwardImports] },
      ],
    },
  },
]);
