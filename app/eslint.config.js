const { readdirSync } = require('node:fs');
const path = require('node:path');
const reactNative = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const i18next = require('eslint-plugin-i18next');
const { importX } = require('eslint-plugin-import-x');

const tests = ['**/*.test.{ts,tsx}'];
const features = readdirSync(path.join(__dirname, 'src/screens'));
const shared = ['api', 'components', 'hooks', 'redux', 'services', 'utils'];
const shareIt = 'Move what features share to components/, hooks/ or utils/.';
const colour = String.raw`/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\(.*|white|black)$/i`;

module.exports = [
  { ignores: ['android', 'ios', 'vendor'] },
  // The app has no Flow code, and the Flow plugin doesn't run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
      'no-void': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'import-x': importX, i18next },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: path.join(__dirname, 'tsconfig.json') }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: 'src',
              from: ['dev', '../dev', '../e2e', '../server'],
              message: 'The shipped app imports only its own source and the domain.',
            },
            { target: shared.map(name => `src/${name}`), from: 'src/screens', message: shareIt },
            ...features.map(name => ({
              target: `src/screens/${name}`,
              from: 'src/screens',
              except: [name],
              message: shareIt,
            })),
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
            name,
            allowTypeImports: true,
            message: "This bundles every icon. Import one: 'lucide-react-native/icons/bell'.",
          })),
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'It can freeze iOS while a screen is leaving. Use Dialog or Sheet.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'URL', 'URLSearchParams'].map(name => ({
          name,
          message: 'A phone lacks this, or has only part of what the browser and Jest have.',
        })),
      ],
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${colour}]`, message: 'Take colours from the theme.' },
        {
          selector:
            ":matches(Property[key.name='fontSize'], JSXAttribute[name.name='fontSize'], JSXAttribute[name.name='fontSize'] > JSXExpressionContainer) > Literal",
          message: 'Take font sizes from the theme.',
        },
      ],
    },
  },
];
