import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.ts', 'server/test/**', 'e2e/**'];

// Each layer of the server imports only those after it.
const layers = ['cli', 'http', 'features', 'platform', 'store'].map(name => `server/src/${name}`);

// Each of these features may call only those after it. The others may call any, and have no callers.
const calledFeatures = [
  'rules',
  'assets',
  'sensors',
  'senders',
  'ingest',
  'alerts',
  'accounts',
  'members',
  'organizations',
  'work-orders',
  'notifications',
  'app-links',
  'mail',
  'audit',
];
const features = 'server/src/features';
const featureOrder = readdirSync(`${import.meta.dirname}/${features}`).map(name => ({
  target: `${features}/${name}`,
  from: features,
  except: [name, ...calledFeatures.slice(calledFeatures.indexOf(name) + 1)],
  message: 'Features call each other only in the order of calledFeatures in eslint.config.js.',
}));

const boundaries = [
  ...featureOrder,
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: 'server/src', from: ['app', 'dev', 'e2e', 'server/test'] },
  { target: 'domain', from: ['app', 'dev', 'e2e', 'server'] },
];

function forbidImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig(
  globalIgnores(['app', '**/dist', 'data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['server/src/**', 'domain/**'],
    ignores: tests,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: boundaries }] },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/store/**', ...tests],
    rules: forbidImports('^(kysely|pg|better-sqlite3)$', 'Queries belong in the store.'),
  },
  {
    // The type of a half-built query is too long to be worth spelling out.
    files: ['server/src/store/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['domain/**'],
    ignores: tests,
    rules: {
      ...forbidImports('^(?!\\.|zod$)', 'The domain runs on the phone too, and needs only zod.'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain is handed the time.' },
      ],
    },
  },
  {
    files: [...tests, '**/*.js', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'max-lines': 'off',
      // Test fixtures name what they need by destructuring, even when that is nothing.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
);
